import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS_BY_SCHEME } from './theme';
import { type Theme, ThemeContext } from './ThemeProvider';

export function useTheme(): Theme {
  return useContext(ThemeContext);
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
