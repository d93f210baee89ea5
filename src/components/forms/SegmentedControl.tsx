import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import type { SelectorProps } from './Option';
import { RadioGroup } from './RadioGroup';

export function SegmentedControl<Value>(props: SelectorProps<Value>) {
  const styles = useStyles();

  function renderSegment(label: string, isSelected: boolean) {
    // Android loses the corner radius of a collapsed view that later gains a background.
    return (
      <View collapsable={false} style={[styles.segment, isSelected && styles.selectedSegment]}>
        <AppText
          variant="smallBold"
          color={isSelected ? 'text' : 'segmentText'}
          isFixed
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup {...props} style={styles.track} optionStyle={styles.target} renderOption={renderSegment} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.medium, backgroundColor: colors.border },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.tiny,
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small },
  selectedSegment: { backgroundColor: colors.card },
}));
