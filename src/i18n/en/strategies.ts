export const strategies = {
  search: 'Search strategies',
  emptyTitle: 'No strategies yet',
  emptyMessage: 'Write down a betting system and see what it really does over thousands of shoes.',
  create: 'Create',
  noMatchTitle: 'No matches',
  noMatchMessage: 'No strategy has that in its name.',
  clearSearch: 'Clear search',
  compare: 'Compare on the same shoes',
  templatesTitle: 'Start from a classic',
  rowSubtitle: '{{rule}} · Updated {{date}}',
  updated: 'Updated {{date}}',
  amounts: 'Unit {{baseUnit, number}} · Bankroll {{bankroll, number}}',
  lockedAmounts: 'Rules hidden · Bankroll {{bankroll, number}}',
  locked: 'Locked',
  rulesHidden: 'Rules hidden',
  lockedExplanation:
    'This strategy came from a locked file. You can simulate it, but not see or edit its rules.',
  detailTitle: 'Strategy',
  notes: 'Notes',
  edit: 'Edit',
  duplicate: 'Duplicate',
  duplicateSubtitle: 'Make a copy to try a variation',
  duplicated: 'Copy created',
  delete: 'Delete strategy',
} as const;

export const rules = {
  title: 'Rules',
  hidden: 'Hidden',
  baseUnit: 'Base unit',
  bankroll: 'Bankroll',
  stopLoss: 'Stop after losing',
  takeProfit: 'Stop after winning',
  betTie: 'Also bet on Tie',
  sides: {
    always_banker: { name: 'Banker', summary: 'Always Banker', description: 'Bet on Banker every hand.' },
    always_player: { name: 'Player', summary: 'Always Player', description: 'Bet on Player every hand.' },
    follow_last: {
      name: 'Follow last',
      summary: 'Follow last',
      description: 'Bet on the side that won last. Sit out until the shoe has a winner.',
    },
    opposite_last: {
      name: 'Opposite last',
      summary: 'Opposite last',
      description: 'Bet against the side that won last. Sit out until the shoe has a winner.',
    },
    pattern: {
      name: 'Pattern',
      summary: 'Fixed pattern',
      description: 'Repeat a fixed order of sides. Ties do not advance it, and each shoe starts it again.',
    },
    history_table: {
      name: 'My triggers',
      summary: 'Triggers',
      description: 'Bet only after certain runs of winners, ignoring ties. The longest match decides.',
    },
  },
  stakings: {
    flat: { name: 'Flat', description: 'Bet one unit every time.' },
    martingale: { name: 'Martingale', description: 'Double after a loss. Start again after a win.' },
    reverse_martingale: {
      name: 'Reverse',
      description: 'Double after a win. Start again after a loss.',
    },
    sequence: {
      name: 'Sequence',
      description: 'Move to the next number after a loss. Start again after a win or the last number.',
    },
    fibonacci: {
      name: 'Fibonacci',
      description: 'Follow 1, 1, 2, 3, 5, 8… forward one after a loss and back two after a win.',
    },
    dalembert: {
      name: 'D’Alembert',
      description: 'Add a unit after a loss and take one off after a win, down to one.',
    },
    labouchere: {
      name: 'Labouchere',
      description:
        'Bet the first number plus the last. A win crosses both out; a loss adds the bet to the end. An empty line starts again.',
    },
    oscars_grind: {
      name: 'Oscar’s Grind',
      description:
        'Aim at one unit of profit. Keep the stake after a loss; add a unit after a win, but no more than the aim needs.',
    },
    step_table: {
      name: 'My steps',
      description: 'Each step has a stake and says where to go after a win and after a loss.',
    },
  },
  step_one:
    'Bet 1 unit. After a win go to step {{winStep, number}}, after a loss go to step {{lossStep, number}}',
  step_other:
    'Bet {{count, number}} units. After a win go to step {{winStep, number}}, after a loss go to step {{lossStep, number}}',
  trigger: 'After {{winners}}, bet {{side}}',
  triggerWithoutBet: 'After {{winners}}, do not bet',
  noBet: 'No bet',
} as const;

export const editor = {
  newTitle: 'New strategy',
  editTitle: 'Edit strategy',
  namePlaceholder: 'My system',
  notes: 'Notes (optional)',
  sideTitle: 'Which side?',
  stakingTitle: 'How much?',
  moreRules: 'More…',
  pattern: 'Order of sides',
  patternHint: 'Up to 20 letters, such as B B P P.',
  sequence: 'Numbers, in units',
  sequenceHint: 'Up to 20 numbers, such as 1, 2, 3.',
  betTieHint: 'One base unit beside each main bet. Pays 8 to 1.',
  removeEntry: 'Remove number {{number, number}}',
  steps: {
    add: 'Add a step',
    title: 'Step {{number, number}}',
    multiplier: 'Units to bet',
    nextIndexOnWin: 'After a win go to step',
    nextIndexOnLoss: 'After a loss go to step',
  },
  triggers: {
    add: 'Add a trigger',
    title: 'Trigger {{number, number}}',
    winners: 'After these winners',
    winnersHint: 'Tap them in the order they are dealt.',
    side: 'Then bet on',
  },
  preview: {
    incomplete: 'The stakes show here once the numbers are valid.',
    bankrupt_one: '<b>One loss</b> uses up this bankroll.',
    bankrupt_other: '<b>{{count}} losses in a row</b> use up this bankroll.',
    stop_loss_one: '<b>One loss</b> reaches the stop-loss.',
    stop_loss_other: '<b>{{count}} losses in a row</b> reach the stop-loss.',
    covered: 'This bankroll covers over <b>{{count, number}} losses in a row</b>.',
    commission: 'commission',
    commissionAndTie: 'commission and lost Tie bets',
    wins_one: '<b>One win</b> makes {{net}} before {{costs}}.',
    wins_other: '<b>{{count}} wins in a row</b> make {{net}} before {{costs}}.',
  },
  saved: 'Strategy saved',
} as const;

export const templates = {
  flatBanker: { name: 'Flat Banker', description: 'The same stake on Banker every hand' },
  martingale: { name: 'Martingale', description: 'Doubles after each loss' },
  grandMartingale: { name: 'Grand Martingale', description: 'Doubles and adds a unit after each loss' },
  paroli: { name: 'Paroli', description: 'Doubles through three wins' },
  oneThreeTwoSix: { name: '1-3-2-6', description: 'Four stakes for four wins in a row' },
  oneThreeTwoFour: { name: '1-3-2-4', description: '1-3-2-6 with a smaller last stake' },
  fibonacci: { name: 'Fibonacci', description: 'One step up on a loss, two back on a win' },
  dalembert: { name: 'D’Alembert', description: 'One unit up on a loss, one down on a win' },
  labouchere: { name: 'Labouchere', description: 'Crosses numbers off a line with each win' },
  oscarsGrind: { name: 'Oscar’s Grind', description: 'Raises on wins until one unit ahead' },
  staircase: { name: 'Staircase', description: '1-2-3-5-7-9: up on a loss, down on a win' },
  twinParlay: { name: 'Twin Parlay', description: 'Six levels, each trying for two wins in a row' },
  decisionBeforeLast: { name: 'Decision before last', description: 'The side that won two decisions ago' },
  againstStreak: { name: 'Against a streak of four', description: 'Waits for four in a row, then switches' },
} as const;
