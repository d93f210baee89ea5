export type FontWeight = 500 | 700 | 800;

export const FONT_FAMILIES = {
  500: 'Manrope_500Medium',
  700: 'Manrope_700Bold',
  800: 'Manrope_800ExtraBold',
};

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 17, weight: 500 },
  label: { fontSize: 12, lineHeight: 17, weight: 700 },
  small: { fontSize: 14, lineHeight: 20, weight: 500 },
  smallBold: { fontSize: 14, lineHeight: 20, weight: 700 },
  body: { fontSize: 16, lineHeight: 24, weight: 500 },
  bodyBold: { fontSize: 16, lineHeight: 22, weight: 800 },
  heading: { fontSize: 20, lineHeight: 27, weight: 800 },
  title: { fontSize: 24, lineHeight: 31, weight: 800 },
  display: { fontSize: 32, lineHeight: 40, weight: 800 },
  figure: { fontSize: 48, lineHeight: 58, weight: 800 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale inside parts whose size is fixed, such as keys and table cells. */
export const FIXED_LAYOUT_TEXT_SCALE = 1.3;

function hasHanCharacter(text: string): boolean {
  return /[\u3400-\u9FFF]/.test(text);
}

/**
 * Returns the font for `text`. Manrope has no Chinese glyphs and its fallback would lose the weight,
 * so text with a Chinese character uses the system font.
 */
export function getFontStyle(
  weight: FontWeight,
  text: string,
): { fontFamily: string; fontWeight?: '400' | '700' } {
  return hasHanCharacter(text)
    ? { fontFamily: 'System', fontWeight: weight === 500 ? '400' : '700' }
    : { fontFamily: FONT_FAMILIES[weight] };
}
