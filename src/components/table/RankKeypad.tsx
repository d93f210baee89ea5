import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RANKS } from '../../engine/shuffle';
import type { Rank } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { formatRank } from '../../utils/formatRank';
import { AppText } from '../common/AppText';
import { useIsCompact } from '../layout/useIsCompact';
import { Key, KeyRow } from './Key';

const KEYS_PER_ROW = 7;

interface RankKeyProps {
  rank: Rank;
  disabled: boolean;
  onPress: (rank: Rank) => void;
}

const RankKey = memo(function RankKey({ rank, disabled, onPress }: RankKeyProps) {
  return (
    <Key label={formatRank(rank)} disabled={disabled} onPress={() => onPress(rank)}>
      <AppText variant="heading" isFixed>
        {formatRank(rank)}
      </AppText>
    </Key>
  );
});

interface RankKeypadProps {
  availableRanks: readonly Rank[];
  /** A stable function lets the keys skip rendering after each card. */
  onPressRank: (rank: Rank) => void;
  lastKey: ReactNode;
}

export function RankKeypad({ availableRanks, onPressRank, lastKey }: RankKeypadProps) {
  const isCompact = useIsCompact();
  const keys = RANKS.map((rank) => (
    <RankKey key={rank} rank={rank} disabled={!availableRanks.includes(rank)} onPress={onPressRank} />
  ));
  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      <KeyRow>{keys.slice(0, KEYS_PER_ROW)}</KeyRow>
      <KeyRow>
        {keys.slice(KEYS_PER_ROW)}
        {lastKey}
      </KeyRow>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.small },
  // The keypad extends into the footer's padding, so that seven keys are 44 points wide on a 320-point
  // screen.
  compactKeypad: { marginHorizontal: -7, marginVertical: -SPACING.tiny },
});
