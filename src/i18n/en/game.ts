export const game = {
  outcomes: { player: 'Player', banker: 'Banker', tie: 'Tie' },
  letters: { player: 'P', banker: 'B', tie: 'T' },
  results: { player: 'Player wins', banker: 'Banker wins', tie: 'It’s a tie' },
  wins: 'Wins',
  hand: '{{side}}: {{cards}}. Total {{total, number}}',
  naturalHand: '{{side}}: {{cards}}. Natural {{total, number}}',
  emptyHand: '{{side}}: no cards',
  tallies: 'Player {{player, number}}, Banker {{banker, number}}, Tie {{tie, number}}',
  slots: { first: '{{side}}’s first card', second: '{{side}}’s second card', third: '{{side}}’s third card' },
  nextCard: 'Next: {{slot}}',
  reasons: {
    initial_cards: 'Each side starts with two cards.',
    natural: '{{side}} has a natural {{total, number}}, so nobody draws.',
    twoNaturals: 'Both have a natural, so nobody draws.',
    player_draws: 'Player has {{playerTotal, number}} and draws on 0 to 5.',
    banker_draws_after_stand:
      'Player stands on {{playerTotal, number}}. Banker draws on {{bankerTotal, number}}.',
    banker_stands_after_stand:
      'Player stands on {{playerTotal, number}}. Banker stands on {{bankerTotal, number}}.',
    banker_draws_by_table:
      'Banker’s {{bankerTotal, number}} draws against a third card of {{thirdCardValue, number}}.',
    banker_stands_by_table:
      'Banker’s {{bankerTotal, number}} stands against a third card of {{thirdCardValue, number}}.',
  },
  rules: {
    natural: 'An 8 or 9 on the first two cards is a natural. It ends the hand for both sides.',
    player: 'Player draws on 0 to 5 and stands on 6 or 7.',
    banker_after_stand: 'When Player stands, Banker draws on 0 to 5 and stands on 6 or 7.',
    bankerAlways: 'On 0 to {{total, number}}, Banker draws whatever Player’s third card is.',
    bankerNever: 'On {{total, number}}, Banker stands whatever Player’s third card is.',
    bankerExcept: 'On {{total, number}}, Banker draws unless Player’s third card is worth {{value, number}}.',
    bankerRange:
      'On {{total, number}}, Banker draws only when Player’s third card is worth {{first, number}} to {{last, number}}.',
    bankerPair:
      'On {{total, number}}, Banker draws only when Player’s third card is worth {{first, number}} or {{last, number}}.',
  },
  table: {
    twoCardRows: 'Player, and Banker if Player stood',
    twoCardColumns: 'Total →',
    bankerRows: '↓ Banker total',
    bankerColumns: 'Player’s third card →',
    draw: 'D',
    stand: 'S',
    legend: '<b>D</b> draws, <b>S</b> stands. The amber cell decides the worked hand.',
  },
  decks: 'Decks',
  deckCount_one: '1 deck',
  deckCount_other: '{{count}} decks',
  shoeCount_one: '1 shoe',
  shoeCount_other: '{{count, number}} shoes',
  commission: 'Commission',
  lowCommission:
    'Below {{breakEven}}% commission, betting on Banker is profitable. Real tables do not offer this.',
  seed: 'Seed',
  optionalSeed: 'Seed (optional)',
  randomSeed: 'Random',
} as const;

export const roads = {
  title: 'Roads',
  names: { bead: 'Bead road', big: 'Big road', bigEye: 'Big eye', small: 'Small', cockroach: 'Cockroach' },
  pages: { main: 'Bead and big road', bead: 'Bead', big: 'Big road', derived: 'Derived roads' },
  marks: { ...game.outcomes, red: 'red', blue: 'blue' },
  summary_one: '{{road}}, 1 mark: {{latest}}',
  summary_other: '{{road}}, {{count}} marks, ending {{latest}}',
  emptySummary: '{{road}}, no marks yet',
} as const;
