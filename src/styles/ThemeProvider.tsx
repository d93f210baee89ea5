import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, COLORS_BY_SCHEME } from './theme';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The system text scale. */
  fontScale: number;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS_BY_SCHEME.light,
  fontScale: 1,
});

/** Follows the system theme and text size with one subscription for the whole app. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={{ scheme, colors: COLORS_BY_SCHEME[scheme], fontScale }}>{children}</ThemeContext>
  );
}
