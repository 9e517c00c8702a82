import {createSlice} from '@reduxjs/toolkit';

/** What the app store has answered during this launch; never persisted. */
export const billingStatusSlice = createSlice({
  name: 'billingStatus',
  initialState: {
    price: null,
    hasPendingPurchase: false,
    unacknowledgedToken: null,
  },
  reducers: {
    /** The payload lists the fields to merge. */
    updateBillingStatus(state, action) {
      Object.assign(state, action.payload);
    },
  },
});

export const {updateBillingStatus} = billingStatusSlice.actions;
