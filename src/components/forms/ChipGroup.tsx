import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useIsCompact } from '../layout/useIsCompact';
import type { SelectorProps } from './Option';
import { RadioGroup } from './RadioGroup';

interface ChipGroupProps<Value> extends SelectorProps<Value> {
  /** A last chip that is a button, such as "More". */
  action?: { label: string; onPress: () => void };
}

export function ChipGroup<Value>({ action, ...selectorProps }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompact();

  function renderChip(label: string, isSelected: boolean) {
    return (
      <View style={[styles.chip, isCompact && styles.compactChip, isSelected && styles.selectedChip]}>
        <AppText variant="smallBold" color={isSelected ? 'onFill' : 'text'} align="center">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup {...selectorProps} style={styles.group} optionStyle={styles.target} renderOption={renderChip}>
      {action && (
        <Touchable onPress={action.onPress} style={styles.target}>
          {renderChip(action.label, false)}
        </Touchable>
      )}
    </RadioGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.tiny },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.full,
  },
  compactChip: { paddingHorizontal: SPACING.small },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
