import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Bead } from './Bead';

const RING_WIDTH = 2;
const BEAD_GAP = 6;
const BEAD_PITCH = MIN_TOUCH_SIZE + BEAD_GAP;

/** Enough to fill the widest strip. */
const INITIAL_BEAD_COUNT = 12;
const OVERSCAN_BEAD_COUNT = 4;

interface BeadStripProps {
  outcomes: readonly Outcome[];
  showsNextSlot?: boolean;
  onPressBead: (index: number) => void;
}

const NumberedBead = memo(function NumberedBead({
  index,
  outcome,
  onPress,
}: {
  index: number;
  outcome: Outcome;
  onPress: (index: number) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('shoe.results.bead', { number: index + 1, outcome: t(`game.outcomes.${outcome}`) });
  return (
    <Touchable aria-label={label} onPress={() => onPress(index)}>
      <View style={styles.ring}>
        <Bead outcome={outcome} size={MIN_TOUCH_SIZE - 2 * RING_WIDTH} />
      </View>
      <AppText variant="caption" color="onSurface" align="center" allowFontScaling={false}>
        {index + 1}
      </AppText>
    </Touchable>
  );
});

/** A scrolling row of results that can be tapped, for use on a `Surface`. It follows its newest bead. */
export function BeadStrip({ outcomes, showsNextSlot = false, onPressBead }: BeadStripProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  // Older beads mount on scrolling. An inverted FlatList would render every cell for each result.
  const [mountedCount, setMountedCount] = useState(INITIAL_BEAD_COUNT);
  const startIndex = Math.max(outcomes.length - mountedCount, 0);

  function mountVisibleBeads({ contentOffset, contentSize }: NativeScrollEvent) {
    const requiredCount = Math.ceil((contentSize.width - contentOffset.x) / BEAD_PITCH) + OVERSCAN_BEAD_COUNT;
    if (requiredCount > mountedCount) setMountedCount(requiredCount);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      onScroll={({ nativeEvent }) => mountVisibleBeads(nativeEvent)}
      scrollEventThrottle={16}
      style={styles.strip}
      contentContainerStyle={styles.beads}
    >
      {startIndex > 0 && <View style={{ width: startIndex * BEAD_PITCH - BEAD_GAP }} />}
      {outcomes.slice(startIndex).map((outcome, offset) => (
        <NumberedBead
          key={startIndex + offset}
          index={startIndex + offset}
          outcome={outcome}
          onPress={onPressBead}
        />
      ))}
      {showsNextSlot && (
        <View aria-hidden style={[styles.ring, styles.nextSlot]}>
          <AppText variant="heading" color="onSurface" allowFontScaling={false}>
            ?
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: 64, flexGrow: 0, marginHorizontal: -SPACING.large },
  beads: { gap: BEAD_GAP, paddingHorizontal: SPACING.large },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: colors.onSurface,
    borderRadius: RADII.full,
  },
  nextSlot: { borderColor: colors.surfaceHighlight, backgroundColor: colors.surfaceHighlightFill },
}));
