export const paywall = {
  title: 'See further with PRO',
  activeTitle: 'You’re on PRO',
  free: 'Free',
  gateTitle: 'Included with PRO',
  comparison: '{{label}}. Free: {{free}}. PRO: {{pro}}.',
  limits: {
    historyDayCount: 'Score history',
    revisionCount: 'Revisions, each way',
    moverCount: 'Sharp movers',
    minimumRangeWidth: 'Narrowest range',
    filingDayCount: 'Filings',
    watchDayCount: 'Watchlist',
    hasScoreTracking: 'Timeline, digest, report',
    hasStockFlow: 'Who is buying a stock',
  },
  values: {
    days: '{{value}} days',
    count: '{{value}}',
    points: '{{value}} pts',
    all: 'All',
    noLimit: 'No limit',
    included: 'Included',
    excluded: 'Not included',
  },
  plans: { label: 'Plan', monthly: 'Monthly', yearly: 'Yearly' },
  renewal: {
    monthly: 'Renews monthly at {{price}} until you cancel in your app store.',
    yearly: 'Renews yearly at {{price}} until you cancel in your app store.',
  },
  plansErrorTitle: 'Couldn’t load the plans',
  subscribe: 'Subscribe',
  restore: 'Restore',
  offline: 'You’re offline. Reconnect to subscribe or restore.',
  results: {
    purchased: 'Welcome to PRO',
    restored: 'PRO is active on this account',
    nothingToRestore: 'No active subscription to restore.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed: 'That didn’t go through. If you were charged, tap Restore.',
    receiptInUse: 'This subscription belongs to another Yukgak account. Sign in with that one.',
    unavailable: 'Subscriptions aren’t on sale yet.',
  },
  subscription: {
    manage: 'Manage subscription',
    freePlan: 'Free plan',
    activeUntil: 'PRO until {{date}}',
    endedOn: 'PRO ended on {{date}}',
    afterExpiry: 'If PRO ends, the free limits return and nothing is deleted.',
    openStore: 'Change or cancel in the store',
  },
  legal: {
    terms: {
      title: 'Terms',
      sections: {
        service: {
          heading: 'What Yukgak is',
          body: 'Yukgak scores stocks from public data, for reference only. It doesn’t recommend buying or selling and guarantees no return. Data can be late or wrong, and your decisions are your own.',
        },
        payment: {
          heading: 'Payment and renewal',
          body: 'Your app store account is charged when you confirm. The subscription renews for the same period and price unless you cancel at least 24 hours before it ends.',
        },
        cancellation: {
          heading: 'Cancelling and refunds',
          body: 'Cancel any time in your app store’s subscription settings, and keep PRO to the end of the paid period. Refunds follow the store’s policy. Deleting the app or your account doesn’t cancel a subscription.',
        },
        expiry: {
          heading: 'One account, and what happens after',
          body: 'A subscription serves one Yukgak account. When it ends, the free limits return and your watchlist and digests are kept for when you come back.',
        },
      },
    },
    privacy: {
      title: 'Privacy',
      sections: {
        collection: {
          heading: 'What we keep',
          body: 'Browsing needs no account. With one, we keep your email, watchlist, alert settings and their language, notifications, digests, subscription record and, if alerts use one, a push token. We never see your card.',
        },
        purpose: {
          heading: 'Why',
          body: 'Only to sign you in, send your alerts and digests, and provide PRO. There are no ads or trackers, and we don’t sell your data.',
        },
        storage: {
          heading: 'Where',
          body: 'Google Firebase stores and processes it for us. Display settings, saved screens and recent searches stay on your phone.',
        },
        deletion: {
          heading: 'Deleting it',
          body: 'Settings › Delete account erases your account and its data at once. We keep only a marker with its random ID, so that nothing can be written to it again.',
        },
      },
    },
  },
};
