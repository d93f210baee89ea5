import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { getFontStyle, TEXT_VARIANTS } from '../../styles/typography';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { Icon, type IconName } from '../common/Icon';
import { Field } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** For text that the keyboard must not rewrite, such as a seed or a passphrase. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function TextField({
  label,
  isLabelHidden = false,
  value,
  hint,
  error,
  icon,
  trailing,
  multiline,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isNumberEntered = inputProps.inputMode !== undefined && value !== '';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          multiline={multiline}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          // Text follows the label's font, because changing it while the user types would end Pinyin
          // composition.
          style={[
            styles.input,
            getFontStyle(isNumberEntered ? 700 : 500, isNumberEntered ? '' : label),
            multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.tiny,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.medium,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primaryText, boxShadow: `0px 0px 0px 3px ${colors.primaryTint}` },
  invalidBox: { borderColor: colors.dangerText, boxShadow: `0px 0px 0px 3px ${colors.dangerTint}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 132,
    paddingVertical: SPACING.medium,
    textAlignVertical: 'top',
  },
}));
