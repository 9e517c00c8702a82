import {createSlice} from '@reduxjs/toolkit';

/** The health of the storage during this launch; never persisted. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {writeFailure: null, unreadableRecordCount: 0},
  reducers: {
    /** The payload is `diskFull`, `other`, or null after a successful write. */
    setWriteFailure(state, action) {
      state.writeFailure = action.payload;
    },
    setUnreadableRecordCount(state, action) {
      state.unreadableRecordCount = action.payload;
    },
  },
});

export const {setWriteFailure, setUnreadableRecordCount} =
  storageStatusSlice.actions;
