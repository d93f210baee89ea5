/** Colours that are the same in both themes: playing cards, and what is drawn on the table surface. */
const SHARED_COLORS = {
  onFill: '#0F172A',
  accent: '#FF9800',
  onSurface: '#FFFFFF',
  surfacePattern: 'rgba(255, 255, 255, 0.06)',
  surfaceLine: 'rgba(255, 255, 255, 0.32)',
  surfaceHighlight: '#FFB74D',
  surfaceHighlightFill: 'rgba(255, 183, 77, 0.16)',
  surfaceBadge: '#FFF3E0',
  surfaceBadgeText: '#9A4A00',
  playerChip: '#1565C0',
  bankerChip: '#D32F2F',
  cardFace: '#FFFFFF',
  suitRed: '#D32F2F',
  suitBlack: '#1F2937',
  scrim: 'rgba(2, 6, 23, 0.6)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F0F4F8',
  card: '#FFFFFF',
  border: '#E2E8F0',
  strongBorder: '#CBD5E1',
  text: '#1F2937',
  secondaryText: '#4B5563',
  segmentText: '#4B5563',
  primary: '#00BCD4',
  primaryText: '#0E7490',
  primaryTint: '#E0F7FA',
  surface: '#0E7490',
  surfaceInset: '#0E566D',
  accentText: '#9A4A00',
  accentTint: '#FFF3E0',
  player: '#1565C0',
  banker: '#D32F2F',
  tie: '#2E7D32',
  onOutcome: '#FFFFFF',
  successText: '#256B29',
  successTint: '#E3F5E8',
  dangerText: '#C62828',
  dangerTint: '#FDEBEC',
  violet: '#7C3AED',
  rust: '#C2410C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  strongBorder: '#475569',
  text: '#F3F4F6',
  secondaryText: '#9CA3AF',
  segmentText: '#CBD5E1',
  primary: '#22D3EE',
  primaryText: '#22D3EE',
  primaryTint: '#12394A',
  surface: '#164E63',
  surfaceInset: '#133C50',
  accentText: '#FDBA74',
  accentTint: '#3B2A12',
  player: '#60A5FA',
  banker: '#F87171',
  tie: '#4ADE80',
  onOutcome: '#0F172A',
  successText: '#4ADE80',
  successTint: '#14382A',
  dangerText: '#F87171',
  dangerTint: '#3F1D24',
  violet: '#C4B5FD',
  rust: '#FDBA74',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A tint with the text colour that is readable on it. */
export const TONES = {
  primary: { text: 'primaryText', tint: 'primaryTint' },
  accent: { text: 'accentText', tint: 'accentTint' },
  success: { text: 'successText', tint: 'successTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
  neutral: { text: 'secondaryText', tint: 'background' },
  surface: { text: 'surfaceBadgeText', tint: 'surfaceBadge' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;

/** One colour for each strategy of a comparison. */
export const SERIES_COLORS: ColorName[] = ['primaryText', 'violet', 'rust', 'text'];

export const RADII = { small: 8, medium: 12, large: 16, extraLarge: 24, full: 999 };
export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 };
export const CARD_SHADOW = '0px 1px 3px rgba(15, 23, 42, 0.1)';
export const MIN_TOUCH_SIZE = 44;

/** Centres a screen's content and limits its width on tablets. */
export const CONTENT_WIDTH = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;
