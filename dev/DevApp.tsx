import { useEffect, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

import { App } from '../App';
import { DevControls } from './DevControls';
import type { DevServices } from './DevServices';

const OPENING_TOUCH_COUNT = 3;
const OPENING_KEY = 'F2';

/** The app, and a sheet of controls that a three-finger tap or F2 opens. */
export function DevApp({ services }: { services: DevServices }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function handleKeyDown({ key }: KeyboardEvent) {
      if (key === OPENING_KEY) setIsSheetOpen(true);
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length === OPENING_TOUCH_COUNT) setIsSheetOpen(true);
  }

  return (
    <View style={styles.root} onTouchStart={handleTouchStart}>
      <App services={services} />
      {isSheetOpen && <DevControls services={services} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
