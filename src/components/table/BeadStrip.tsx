import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Bead } from './Bead';

const RING_WIDTH = 2;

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
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.beads}
    >
      {outcomes.map((outcome, index) => (
        <NumberedBead key={index} index={index} outcome={outcome} onPress={onPressBead} />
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
  beads: { gap: 6, paddingHorizontal: SPACING.large },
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
