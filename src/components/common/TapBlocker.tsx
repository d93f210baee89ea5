import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest gap between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent briefly after mounting, so that the second tap of a double tap reaches nothing. */
export function TapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
