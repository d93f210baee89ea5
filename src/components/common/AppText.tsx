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

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  align,
  boldColor,
  isFixed = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { weight, ...metrics } = TEXT_VARIANTS[variant];
  const text = String(children);

  function renderSpans(spanColor: ColorName) {
    const boldStyle = [getFontStyle(800, text), { color: colors[spanColor] }];
    return text.split(/<\/?b>/).map((span, index) => (
      <Text key={index} style={index % 2 === 1 && boldStyle}>
        {span}
      </Text>
    ));
  }

  return (
    <Text
      maxFontSizeMultiplier={isFixed ? FIXED_LAYOUT_TEXT_SCALE : undefined}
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
}
