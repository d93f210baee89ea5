import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Outcome } from '../../engine/types';
import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { SpacedRow } from '../layout/SpacedRow';
import { Tallies } from '../table/Tallies';
import { RoadsPanel } from './RoadsPanel';

/** The tallies and roads, filling the space between the table surface and the footer. */
export function Scoreboard({ outcomes, note }: { outcomes: readonly Outcome[]; note: string }) {
  // Most cards finish no hand. Keeping the previous array then lets the tallies and roads skip rendering.
  const [shownOutcomes, setShownOutcomes] = useState(outcomes);
  if (!shallow(outcomes, shownOutcomes)) setShownOutcomes(outcomes);
  // The roads render after the cards, so that further taps or a slider drag can interrupt them.
  const roadOutcomes = useDeferredValue(shownOutcomes);

  return (
    <View style={styles.scoreboard}>
      <SpacedRow style={styles.tallyRow}>
        <Tallies outcomes={shownOutcomes} />
        <AppText variant="small" color="secondaryText" boldColor="secondaryText" isFixed>
          {note}
        </AppText>
      </SpacedRow>
      <RoadsPanel outcomes={roadOutcomes} />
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
