import { buildRandomShoe, buildResultShoe } from '../../test/builders/recordBuilders';
import { type CardShoe, isExhausted } from './shoe';
import { applyShoeEdit } from './shoeEdits';

it('ignores a card whose rank is used up', () => {
  const shoe: CardShoe = { mode: 'manual', deckCount: 1, cards: [1, 1, 1, 1] };

  expect(applyShoeEdit(shoe, { kind: 'add_card', rank: 1 })).toEqual(shoe);
});

it('completes a random hand with the same cards after an undo', () => {
  const shoe = buildRandomShoe('abc', 3);

  expect(applyShoeEdit(applyShoeEdit(shoe, { kind: 'undo' }), { kind: 'deal_hand' })).toEqual(shoe);
});

it('deals nothing more from an exhausted random shoe', () => {
  const shoe = buildRandomShoe('abc');

  expect(applyShoeEdit(shoe, { kind: 'deal_hand' })).toEqual(shoe);
});

it('is not exhausted in the middle of the last hand', () => {
  const shoe = buildRandomShoe('abc');

  expect([shoe, applyShoeEdit(shoe, { kind: 'undo' })].map(isExhausted)).toEqual([true, false]);
});

it('holds at most 13 results for each deck', () => {
  const shoe = buildResultShoe('B'.repeat(13), 1);

  expect(applyShoeEdit(shoe, { kind: 'append_results', outcomes: ['player'] })).toEqual(shoe);
});
