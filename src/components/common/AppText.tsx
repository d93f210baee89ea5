import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../styles/theme';
import {
  FIXED_LAYOUT_TEXT_SCALE,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../styles/typography';
import { useTheme } from '../../styles/useTheme';

interface AppTextProps extends Omit<TextProps, 'children'> {
  children: string | number;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** When set, spans between `<b>` and `</b>` are bold in this colour. Never set it for a user's own text. */
  boldColor?: ColorName;
  /** Limits the system text scale, for text inside a part whose size is fixed. */
  isFixed?: boolean;
}

export const AppText = memo(function AppText({
  children,
  variant = 'body',
  color = 'text',
  align,
  boldColor,
  isFixed = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();
  const { weight, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const text = String(children);

  // Fixed text is scaled here, because on Android maxFontSizeMultiplier does not limit the line height.
  const scale = isFixed ? Math.min(fontScale, FIXED_LAYOUT_TEXT_SCALE) : 1;
  // Fitting shrinks the font but not a set line height, and would then shrink it without end.
  const metrics = {
    fontSize: fontSize * scale,
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight * scale,
  };

  function renderSpans(spanColor: ColorName) {
    const boldStyle = [getFontStyle(800, text), { color: colors[spanColor] }];
    return text.split(/<\/?b>/).map((span, index) =>
      index % 2 === 0 ? (
        span
      ) : (
        <Text key={index} style={boldStyle}>
          {span}
        </Text>
      ),
    );
  }

  return (
    <Text
      allowFontScaling={!isFixed}
      style={[
        metrics,
        getFontStyle(weight, text),
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {boldColor ? renderSpans(boldColor) : text}
    </Text>
  );
});
