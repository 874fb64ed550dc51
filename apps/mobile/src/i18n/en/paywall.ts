export const paywall = {
  statuses: {
    none: 'Not subscribed. See what it adds',
    trial: 'Free trial until {{date}}. Manage it in the store',
    active: 'Paid until {{date}}. Manage it in the store',
    expired: 'Ended. All your training is still here',
  },
  per: {
    month: 'a month',
    year: 'a year',
  },
  benefits: {
    reads: 'A read of every session, a daily brief, and weekly and monthly reviews',
    chat: 'Chat that answers from your own sessions',
    adapt: 'Sessions rebuilt for low readiness, bad sleep, pain or little time',
    form: 'Form scores on filmed sets, and camera feedback while you rest',
    target: 'A weekly conditioning target',
  },
  results: {
    cancelled: 'You cancelled, so nothing was charged.',
    pending:
      'The store is waiting for your payment to be approved. Rung Coach turns on when it is.',
    refused:
      'The store did not complete the purchase. Check your payment method and purchase settings there.',
    storeFailed: 'The store did not answer. Try again in a moment.',
    unsent:
      'Your purchase went through, but has not reached Rung yet. Rung Coach turns on by itself when it does.',
    ended: 'The store says that this subscription has ended.',
    nothingToRestore: 'This store account has no subscription to restore.',
  },
  partOf: 'Part of Rung Coach',
  name: 'Rung Coach',
  free: 'Programs, progression, rep counting, cardio and groups stay free.',
  trialTerms: 'Free for {{days}} days, then {{price}}. It renews until you cancel it in the store.',
  terms: '{{price}}. It renews until you cancel it in the store.',
  welcome: 'Rung Coach is on.',
  restore: 'Restore',
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe',
  pitch: 'A coach that reads your training, and answers from it.',
  storeDown: 'The store could not be reached, so there are no prices to show.',
  optional: 'Optional subscription',
} as const;
