export const welcome = {
  learning: { title: 'For learning only', detail: 'No real money, betting or prizes.' },
  notAdvice: { title: 'Simulations are not advice', detail: 'No result predicts a real hand.' },
  trial: { title: 'Everything is free for one day', detail: 'No purchase to start, no charge when it ends.' },
  adult: 'I am an adult (18 or older)',
  adultRequired: 'This app is for adults. Tick the box to continue.',
  continue: 'Continue',
} as const;

export const access = {
  titles: {
    trial: 'Free trial',
    trial_ended: 'Your free day has ended',
    subscribed: 'You are subscribed',
    grace: 'Payment problem',
    expired: 'Subscription ended',
  },
  trialEnds: 'Ends {{date}}, with\u00A0no\u00A0charge',
  hoursLeft: '{{hours, number}} h left',
  minutesLeft: '{{minutes, number}} min left',
  until: 'Access until {{date}}',
  updatePayment: 'Update your payment method in the store',
  staysFree: 'Lessons, the drill, the shoe table and replays stay free.',
  subscriptionNeeded: 'Strategies and reports need a subscription.',
  kept: {
    strategies_one: 'Your 1 strategy is kept. Subscribe to use it.',
    strategies_other: 'Your {{count, number}} strategies are kept. Subscribe to use them.',
    reports_one: 'Your 1 report is kept. Subscribe to open it.',
    reports_other: 'Your {{count, number}} reports are kept. Subscribe to open them.',
  },
  seePlans: 'See plans',
  viewSubscription: 'View subscription',
} as const;

export const paywall = {
  title: 'Keep testing your\u00A0ideas',
  benefits: {
    strategies: 'Build and keep your own strategies',
    simulations: 'Simulate up to 10,000 shoes',
    reports: 'Reports, risk charts and comparisons',
    sharing: 'Share and import locked strategies',
  },
  plans: {
    monthly: { name: 'Monthly', period: 'Billed every month' },
    yearly: { name: 'Yearly', period: 'Billed every year' },
  },
  subscribe: 'Subscribe',
  renewal:
    'Your store account is charged when you confirm. Plans renew automatically unless you cancel there at least 24 hours before the period ends.',
  restore: 'Restore',
  manage: 'Manage',
  waiting: 'Waiting for the store…',
  purchased: 'Your subscription is active',
  restored: 'Subscription restored',
  messages: {
    unavailable: 'Store unavailable, try later',
    timed_out:
      'The store has not answered yet. If you paid, your subscription starts as soon as it confirms.',
    pending: 'Your purchase is waiting for approval. It starts when the store confirms it.',
    nothing_to_restore: 'This store account has no purchase to restore.',
    only_expired: 'Your earlier subscription was found, but it has ended.',
  },
} as const;

export const settings = {
  language: 'Language',
  languageInOtherLanguage: '语言',
  languages: { system: 'System', en: 'English', zh: '中文' },
  deleteAll: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteMessage:
    'Your strategies, shoes, reports, and lesson and drill progress are removed for good. Your trial dates, subscription and language stay.',
  deleted: 'All data deleted',
} as const;
