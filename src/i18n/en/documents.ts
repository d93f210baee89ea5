export const documents = {
  list: {
    notice: { title: 'Notice', subtitle: 'For adults, for learning, with no real money' },
    terms: { title: 'Terms', subtitle: 'Using the app, the trial and subscriptions' },
    privacy: { title: 'Privacy', subtitle: 'No account, no ads, no analytics' },
  },
  sections: {
    adults: {
      title: 'For adults',
      text: 'Third Card teaches the rules and mathematics of baccarat. It is for people who are 18 or older, or the age of majority where they live if that is higher.',
    },
    noMoney: {
      title: 'No real money',
      text: 'There is no betting, and there are no deposits, withdrawals or prizes. Amounts in the app are units with no value.',
    },
    noAdvice: {
      title: 'Not a prediction or advice',
      text: 'A simulated result describes shuffled cards, not your next game. It is not a guarantee, a betting signal or advice. No staking system changes the house edge.',
    },
    help: {
      title: 'If gambling is causing harm',
      text: 'Talk to your doctor or a gambling support service where you live. Many are free and confidential.',
    },
    use: {
      title: 'Using the app',
      text: 'You may use Third Card for personal study if you are an adult. It offers no gambling. Do not use it where devices are not allowed, such as at a casino table.',
    },
    trial: {
      title: 'Free trial',
      text: 'Every feature is free for 24 hours from your first launch. The trial needs no purchase and ends without a charge. It is not offered again after a past purchase.',
    },
    subscriptions: {
      title: 'Subscriptions',
      text: 'Strategies, simulations, reports and locked files need a monthly or yearly plan. Your app store takes the payment and renews the plan until you cancel it there. Refunds follow the store’s rules. When a plan ends, nothing you saved is deleted.',
    },
    content: {
      title: 'Your strategies',
      text: 'What you write stays yours. A locked file hides its rules inside the app, but anyone with its passphrase could decrypt it with other tools.',
    },
    warranty: {
      title: 'No warranty',
      text: 'The app is provided as it is. As far as the law allows, its makers are not liable for decisions or losses that follow from using it. Your rights as a consumer are not affected.',
    },
    noCollection: {
      title: 'Nothing is collected',
      text: 'There is no account, server, advertising or analytics. The app sends nothing about you to us or to anyone else.',
    },
    onDevice: {
      title: 'Your data is on your device',
      text: 'Strategies, shoes, reports and progress are stored on this device. They can be included in your device’s own backup if you have turned that on.',
    },
    billing: {
      title: 'Purchases',
      text: 'The app asks your app store for prices and for the state of your subscription, and keeps the answer on this device. It never sees your payment details.',
    },
    sharing: {
      title: 'Sharing',
      text: 'A file leaves the app only when you share or save it. Passphrases are never stored.',
    },
    deletion: {
      title: 'Deleting',
      text: '“Delete all data” in Settings removes everything you created. Uninstalling the app removes the rest, but does not cancel a subscription.',
    },
  },
} as const;
