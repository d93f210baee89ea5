export const lessons = {
  list: {
    basics: {
      title: 'How a hand is played',
      subtitle: 'Card values, totals and naturals',
      hand: 'Deal this hand one card at a time. Watch Player’s total when the second nine arrives.',
    },
    drawing: {
      title: 'Drawing rules',
      subtitle: 'Who takes a third card, and when',
      hand: 'After four cards, try to call each step before you reveal it.',
    },
    edge: {
      title: 'House edge',
      subtitle: 'What each bet costs on average',
      hand: 'Here is where Banker’s advantage comes from: it acts last, and its rule depends on the card Player has just drawn.',
    },
    variance: {
      title: 'Variance',
      subtitle: 'Why one shoe proves nothing',
      hand: 'Player looks safe after four cards. One more card moves the result by two whole stakes, while the house edge is worth about a hundredth of one.',
    },
    progressions: {
      title: 'Progressions',
      subtitle: 'What doubling up really changes',
      hand: 'Imagine this is your seventh Player bet after six losses. The cards follow the same rules as when the stake was small.',
    },
    roads: {
      title: 'Reading the roads',
      subtitle: 'Five scoreboards that predict nothing',
      hand: 'This hand would add a green bead, put a slash on the big road, and leave the three derived roads as they are.',
    },
  },
  sections: {
    twoHands: {
      title: 'Two hands, three bets',
      text: 'Baccarat deals two hands, called <b>Player</b> and <b>Banker</b>. They are only names: neither is yours and neither is the casino’s. Before the deal you bet on Player, on Banker, or on a <b>Tie</b>. The hand closer to 9 wins.\n\nCards come from a box called the <b>shoe</b>, which usually holds {{deckCount, number}} shuffled decks. They go Player, Banker, Player, Banker. Each side may then get one more.',
    },
    cardValues: {
      title: 'Counting a hand',
      text: 'An ace is worth <b>1</b>, and 2 to 9 are worth their number. Tens and picture cards are worth <b>0</b>. Suits do not matter.\n\nAdd the cards and keep <b>only the last digit</b>. A 7 and an 8 make 15, which counts as 5. So a hand can never bust, but a third card can make it worse.',
    },
    naturals: {
      title: 'Naturals',
      text: 'A total of <b>8 or 9 on the first two cards</b> is a natural. If either side has one, the hand ends at once and the higher total wins. Otherwise fixed rules decide who takes a third card.\n\nAn 8 or 9 made with three cards is a good total, but it is not a natural.',
    },
    payouts: {
      title: 'What a bet pays',
      text: 'Player pays <b>1 to 1</b>. Banker pays 1 to 1 less a <b>{{commissionPct, number}}% commission</b>, so a stake of {{stake, number}} wins {{bankerPayout}}. Tie pays <b>8 to 1</b>. When the hand is a tie, bets on Player and Banker are returned.\n\nThis is the profit on a winning bet of {{stake, number}}:',
    },
    playerRule: {
      title: 'Player goes first',
      text: 'Nobody chooses whether to draw. The dealer follows the same rules every time, and checks for a natural first: an 8 or 9 on either side stops everything.\n\nWith no natural, Player <b>draws on 0 to 5</b> and <b>stands on 6 or 7</b>. Banker’s cards make no difference.',
    },
    bankerAfterStand: {
      title: 'If Player stands',
      text: 'Banker uses the very same rule: <b>draw on 0 to 5</b>, stand on 6 or 7. Banker stands on 6 even when it is losing to Player’s 7.',
    },
    bankerTable: {
      title: 'If Player draws',
      text: 'Now Banker looks at its own total and at the <b>value of Player’s third card</b>. It does not look at Player’s new total, which is the most common mistake.\n\nOn 0, 1 or 2 Banker always draws. On 7 it always stands. That leaves four rows to learn.',
    },
    memoryAid: {
      title: 'The four rows',
      text: 'On <b>3</b>, draw against anything but an 8.\nOn <b>4</b>, draw against 2 to 7.\nOn <b>5</b>, draw against 4 to 7.\nOn <b>6</b>, draw against 6 or 7.\n\nThe last three all end at 7, and they start at <b>2, 4, 6</b>.',
    },
    exactOdds: {
      title: 'The odds are known exactly',
      text: 'Because nobody makes a decision, every possible deal can be counted. With {{deckCount, number}} decks, Banker wins <b>{{bankerOdds}}</b> of hands, Player wins <b>{{playerOdds}}</b>, and <b>{{tieOdds}}</b> are ties.',
    },
    houseEdge: {
      title: 'Every bet pays a little too little',
      text: 'The <b>house edge</b> is the share of each stake that you lose on average: <b>{{bankerEdge}}</b> on Banker, <b>{{playerEdge}}</b> on Player and <b>{{tieEdge}}</b> on Tie.\n\nChange the table below. The number of decks barely matters. The commission matters a lot.',
    },
    commission: {
      title: 'Why Banker pays commission',
      text: 'Banker wins more often than it loses, so at even money it would beat the casino. It breaks even at a commission of <b>{{breakEvenPct}}%</b>, and tables charge {{commissionPct, number}}%. “No commission” tables take their share another way, usually by paying half when Banker wins with a 6.',
    },
    turnover: {
      title: 'The edge applies to every bet',
      text: 'It is charged on what you wager, not on what you bring. Bet {{baseUnit, number}} on Banker for one shoe of {{handCount, number}} hands and you have wagered {{shoeWagered}}, at an average cost of <b>{{shoeCost}}</b>. Play twice as long or bet twice as much, and the cost doubles.',
    },
    oneShoe: {
      title: 'Luck is loud, the edge is quiet',
      text: 'Betting {{baseUnit, number}} a hand on Banker costs about {{shoeCost}} a shoe on average. That is less than one bet. Meanwhile ordinary luck moves a shoe’s result by many bets in either direction. This scatter is called <b>variance</b>.\n\nSo nearly half of all single shoes end in profit. A winning evening is no evidence that a system works, and a losing one is none that it is worse than any other.',
    },
    flatBettors: {
      title: 'Twenty people, one strategy',
      text: 'Each line is a simulated person betting {{baseUnit, number}} on Banker every hand, on their own shoes. The dashed line is the expected result. Start with one shoe, then let them play for longer.',
    },
    longRun: {
      title: 'Why the long run wins',
      text: 'Play 100 times as many hands and the expected loss is <b>100 times</b> as large, but the scatter is only <b>10 times</b> as wide. The edge slowly outgrows luck.\n\nNothing evens out along the way. The cards do not owe a loser a win: early luck simply becomes a smaller part of a larger total.',
    },
    martingale: {
      title: 'The martingale',
      text: 'A <b>progression</b> changes the stake after each result. The best known is the martingale: double after every loss, so that one win recovers everything and leaves one unit of profit. On Banker even that fails: after five losses, the commission is more than the unit.\n\nHere it is on Player, starting at {{baseUnit, number}}. Look at what the last bet risks, and at what it gains.',
    },
    losingStreaks: {
      title: 'Long streaks are not rare',
      text: 'Seven losses in a row is unlikely on any given seven hands. But a shoe gives a streak dozens of places to start. This is the chance of meeting one in {{handCount, number}} hands on Player, with ties ignored.',
    },
    tableMaximum: {
      title: 'The table maximum',
      text: 'Doubling needs an unlimited bankroll and a table that takes any bet. Real tables have a <b>maximum</b>. Once the stake reaches it, a win no longer repays the streak.',
    },
    noSystem: {
      title: 'Why no system beats the edge',
      text: 'Each bet loses a fixed share of its stake on average, whatever came before it. A system is only a list of such bets, and <b>a sum of expected losses cannot be a gain</b>.\n\nStaking changes the shape of your results. A martingale trades many small wins for a few ruinous losses; raising after wins does the opposite. The average cost is always the <b>house edge times the total wagered</b>.',
    },
    beadRoad: {
      title: 'The bead road',
      text: 'Casinos show the shoe so far on five grids called <b>roads</b>. The simplest is the bead road: one bead for each hand, <b>red for Banker, blue for Player and green for Tie</b>. It fills a column of six from the top and then starts the next.',
    },
    bigRoad: {
      title: 'The big road',
      text: 'The big road shows streaks. A side that wins again goes <b>down</b> the column, and a change of side starts a <b>new column</b>. A tie takes no cell: it is a green slash on the last ring. A streak with no room below turns right, making a <b>dragon tail</b>.',
    },
    derivedRoads: {
      title: 'The three derived roads',
      text: 'These ask whether the big road is repeating its shape. <b>Big eye</b> compares each streak with the one before it, the <b>small road</b> looks two back, and the <b>cockroach road</b> three.\n\nHere the colours do not mean Banker and Player. <b>Red means the shape repeated</b>, and <b>blue means it broke</b>.',
    },
    noPrediction: {
      title: 'A record, not a forecast',
      text: 'All five roads are drawn from the same list of past winners, so none holds more information than the bead road. Shuffled cards make dragons and zigzags all by themselves, just as tossed coins do.\n\nAfter five Bankers in a row, Banker still wins about <b>{{bankerOdds}}</b> of the time. The cards that have gone shift the odds very slightly, but the roads do not record cards.',
    },
  },
  figures: {
    cardValue: '{{rank}} is worth {{value, number}}',
    odds: 'Chance of each result',
    cost: 'Average cost per {{stake, number}} wagered',
    shoesPlayed: 'Shoes each person plays',
    bettorsChart: 'Chart of {{bettorCount, number}} bettors. {{aheadCount, number}} ended ahead.',
    bettorsResult:
      '<b>{{aheadCount, number}} of {{bettorCount, number}}</b> ended ahead. The expected result for each is <b>{{expected}}</b>.',
    reshuffle: 'Deal new shoes',
    recovery: '{{lossCount, number}} losses and then a win: <b>{{net}}</b> in all.',
    streakLength: 'Losses in a row',
    streakResult:
      'of shoes have <b>{{lossCount, number}} losses in a row</b>, which cost a martingale <b>{{cost}}</b>.',
  },
  roadSteps: {
    caption: '<b>Hand {{number, number}}: {{outcome}}.</b> {{explanation}}',
    tie: 'A tie adds a slash to the last ring, and a number from the second tie on.',
    newColumn: 'A new streak starts at the top of a new column.',
    down: 'The same side won again, so the streak goes down.',
    right: 'There is no room below, so the streak turns right as a dragon tail.',
    ignoredTie: 'Derived roads ignore ties.',
    tooEarly: 'There is no earlier streak to compare with yet, so there is no mark.',
    newStreak: {
      red: 'The streak that just ended is as long as the one {{offset, number}} to its left: <b>red</b>.',
      blue: 'The streak that just ended differs in length from the one {{offset, number}} to its left: <b>blue</b>.',
    },
    longerStreak: {
      red: 'The streak {{offset, number}} to the left also got this far, or was already outgrown: <b>red</b>.',
      blue: 'This streak has just outgrown the one {{offset, number}} to its left: <b>blue</b>.',
    },
  },
} as const;
