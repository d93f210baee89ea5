import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

export const SchemeContext = createContext<'light' | 'dark'>('light');

/** Follows the system theme with one subscription for the whole app. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
