export const unlock = {
  title: 'Send unlimited reports',
  unlockedTitle: 'You’re all set',
  unlockedToast: 'Unlimited reports unlocked',
  freeReportsUsed: '{{used}} of {{limit}} free reports used',
  trialActive: 'Trial active until {{date}}',
  trialDetail: 'Until then, every report is free.',
  unlocked: 'Unlimited reports',
  unlockedDetail: 'Yours to keep. Thank you!',
  benefits: {
    payOnce: 'Pay once. No subscription.',
    paidOnce: 'Nothing more to pay, ever.',
    sentReports: 'Sent reports stay free to share.',
    newDevice: 'Restore it free on a new device.',
    privacy: 'No account. Photos stay on your device.',
  },
  loadingPrice: 'Getting the price',
  buy: 'Buy',
  buyForPrice: 'Buy for {{price}}',
  buying: 'Waiting for the store',
  restore: 'Restore purchases',
  restoring: 'Looking for your purchase',
  outcome: {
    unlocked: 'Your purchase is restored.',
    alreadyUnlocked: 'Unlimited reports are unlocked on this device.',
    pending:
      'Waiting for approval. Sending unlocks as soon as the store confirms it.',
    notOwned:
      'Nothing to restore. Check that you’re signed in to the store account you bought with.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    offline: 'Connect to the internet to reach the store.',
  },
  /** By the `reason` of a refusal; any other reason reads as `ERROR`. */
  refusal: {
    BILLING_UNAVAILABLE:
      'Google Play can’t take the payment. Check your account and payment method in the Play Store.',
    FEATURE_NOT_SUPPORTED: 'Update the Play Store app, then try again.',
    ITEM_ALREADY_OWNED:
      'The store says you already own this. Tap Restore purchases.',
    ITEM_UNAVAILABLE:
      'The store isn’t offering this purchase right now. Please try again later.',
    USER_CANCELED: 'Sign in to the store to restore your purchase.',
    ERROR: 'The store couldn’t finish that. Please try again.',
  },
  settings: {
    title: 'Sending reports',
    offer: 'Unlock unlimited reports',
    pending: 'Waiting for approval',
    restoreHint: 'Bought on another device?',
    lastRestore: 'Last checked {{date}}',
  },
};
