import { DEFAULT_RULES, DEFAULT_RUN_SETTINGS } from '../../config/defaults';
import { LESSON_HANDS_PER_SHOE } from '../../data/lessons';
import { calculatePayouts } from '../../engine/money';
import { calculateBreakEvenCommission, calculateEdges, calculateOdds } from '../../engine/odds';
import { formatMoney, formatNumber, formatPercent } from '../../utils/formatNumbers';

/** The stake of the examples that explain payouts and costs. */
export const EXAMPLE_STAKE = 100;

/** Returns the values that lesson texts interpolate, for the default table. */
export function calculateLessonValues() {
  const { deckCount, commissionPct } = DEFAULT_RUN_SETTINGS;
  const odds = calculateOdds(deckCount);
  const edges = calculateEdges(odds, commissionPct);
  const shoeWagered = DEFAULT_RULES.baseUnit * LESSON_HANDS_PER_SHOE;
  return {
    deckCount,
    commissionPct,
    stake: EXAMPLE_STAKE,
    baseUnit: DEFAULT_RULES.baseUnit,
    handCount: LESSON_HANDS_PER_SHOE,
    bankerPayout: formatMoney(EXAMPLE_STAKE * calculatePayouts(commissionPct).banker),
    playerOdds: formatPercent(odds.player, 2),
    bankerOdds: formatPercent(odds.banker, 2),
    tieOdds: formatPercent(odds.tie, 2),
    playerEdge: formatPercent(edges.player, 2),
    bankerEdge: formatPercent(edges.banker, 2),
    tieEdge: formatPercent(edges.tie, 2),
    breakEvenPct: formatNumber(calculateBreakEvenCommission(odds)),
    shoeWagered: formatNumber(shoeWagered),
    shoeCost: formatNumber(shoeWagered * edges.banker),
  };
}
