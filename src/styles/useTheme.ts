import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS_BY_SCHEME } from './theme';
import { SchemeContext } from './ThemeProvider';

export function useTheme(): { scheme: 'light' | 'dark'; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
