import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

interface StepSliderProps {
  label: string;
  /** A whole number from 0 to `maximum`. */
  value: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepSlider({ label, value, maximum, onChange }: StepSliderProps) {
  const { colors } = useTheme();
  return (
    <Slider
      // iOS applies a new value before a new maximum, so a changed range needs a new slider.
      key={maximum}
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      value={value}
      minimumValue={0}
      maximumValue={maximum}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.strongBorder}
      thumbTintColor={colors.primaryText}
      onValueChange={(nextValue) => nextValue !== value && onChange(nextValue)}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
