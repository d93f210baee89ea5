import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '../common/Touchable';
import type { SelectorProps } from './Option';

interface RadioGroupProps<Value> extends SelectorProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  renderOption: (label: string, isSelected: boolean) => ReactNode;
  /** Follows the options. */
  children?: ReactNode;
}

/** The behaviour that chips, tiles and segments share. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  renderOption,
  children,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
      {children}
    </View>
  );
}
