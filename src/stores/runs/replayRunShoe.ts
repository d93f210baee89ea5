import { dealShoe } from '../../engine/hands';
import { type HandBet, replayBets } from '../../engine/replayBets';
import type { ShoeContent } from '../../engine/shoe';
import { deriveShoeSeed } from '../../engine/shuffle';
import type { RunDetail } from './runDetail';
import { createShoeSource } from './runInput';

function getRunShoe({ settings: { deckCount }, source }: RunDetail, shoeIndex: number): ShoeContent {
  if (source.kind === 'recorded') return source.shoes[shoeIndex];
  const seed = deriveShoeSeed(source.seed, shoeIndex);
  return { mode: 'random', deckCount, seed, cards: dealShoe(deckCount, seed) };
}

/** Returns one shoe of a run with the bets placed on it. `bets` is null for a locked strategy. */
export function replayRunShoe(
  detail: RunDetail,
  strategyIndex: number,
  shoeIndex: number,
): { shoe: ShoeContent; bets: HandBet[] | null } {
  const report = detail.reports[strategyIndex];
  const shoe = getRunShoe(detail, shoeIndex);
  if (report.locked) return { shoe, bets: null };
  const { rules, checkpoints } = report;
  const source = createShoeSource(detail.source);
  return { shoe, bets: replayBets({ rules, checkpoints, source, settings: detail.settings }, shoeIndex) };
}
