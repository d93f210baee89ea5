import { StyleSheet, View } from 'react-native';

import { calculateTotal, getNextAction } from '../../engine/drawingRules';
import { getOutcome } from '../../engine/outcomes';
import { type HandCards, type Rank, type Side, SIDES } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { SUITS } from '../art/suits';
import { useIsCompact } from '../layout/useIsCompact';
import type { DisplayedCard } from './CardSlot';
import { SideHand } from './SideHand';

interface HandViewProps {
  hand: HandCards;
  /** The shoe's cards before this hand. */
  earlierCards?: readonly Rank[];
  /** Highlights this side's next slot and hides the result, whatever the rules say. */
  questionSide?: Side;
  /** Whether new cards slide in. */
  isAnimated?: boolean;
}

/** Suits are decoration. The copies of a rank cycle through them, so a one-deck shoe never repeats a card. */
function assignSuits(hand: HandCards, earlierCards: readonly Rank[]): Record<Side, DisplayedCard[]> {
  const dealtRanks = [...earlierCards];
  const cardsBySide: Record<Side, DisplayedCard[]> = { player: [], banker: [] };
  for (const side of [...SIDES, ...SIDES, ...SIDES]) {
    const rank = hand[`${side}Cards`].at(cardsBySide[side].length);
    if (rank === undefined) continue;
    const copyIndex = dealtRanks.filter((dealtRank) => dealtRank === rank).length;
    cardsBySide[side].push({ rank, suit: SUITS[(rank + copyIndex) % SUITS.length] });
    dealtRanks.push(rank);
  }
  return cardsBySide;
}

/** Both sides' cards and totals, for use on a `Surface`. */
export function HandView({ hand, earlierCards = [], questionSide, isAnimated = true }: HandViewProps) {
  const isCompact = useIsCompact();
  const cardsBySide = assignSuits(hand, earlierCards);
  const action = getNextAction(hand);
  const nextSide = questionSide ?? (action.kind === 'deal' ? action.side : null);
  const outcome = nextSide
    ? null
    : getOutcome(calculateTotal(hand.playerCards), calculateTotal(hand.bankerCards));
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {SIDES.map((side) => (
        <SideHand
          key={side}
          side={side}
          cards={cardsBySide[side]}
          isNext={side === nextSide}
          isAnimated={isAnimated}
          outcome={outcome}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.extraLarge },
  compactRow: { gap: SPACING.medium },
});
