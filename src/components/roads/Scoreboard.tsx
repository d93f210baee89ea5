import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { useStableList } from '../common/useStableList';
import { SpacedRow } from '../layout/SpacedRow';
import { Tallies } from '../table/Tallies';
import { RoadsPanel } from './RoadsPanel';

interface ScoreboardProps {
  outcomes: readonly Outcome[];
  note: string;
  /** Whether a new mark scales in. */
  isAnimated?: boolean;
}

/** The tallies and roads, filling the space between the table surface and the footer. */
export function Scoreboard({ outcomes, note, isAnimated = true }: ScoreboardProps) {
  // `outcomes` is a new array after each card, but its elements change only when a hand finishes.
  const shownOutcomes = useStableList(outcomes);

  return (
    <View style={styles.scoreboard}>
      <SpacedRow style={styles.tallyRow}>
        <Tallies outcomes={shownOutcomes} />
        <AppText variant="small" color="secondaryText" boldColor="secondaryText" isFixed>
          {note}
        </AppText>
      </SpacedRow>
      <RoadsPanel outcomes={shownOutcomes} isAnimated={isAnimated} />
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    ...CONTENT_WIDTH,
    flex: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  tallyRow: { paddingHorizontal: SPACING.tiny },
});
