import { createContext, type ReactNode, useContext, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenFooter } from './Screen';
import { useScreenScrollProps } from './ScreenContent';

/** The space kept below the focused field, for its hint or error. */
const FIELD_CLEARANCE = 56;

const FooterContext = createContext({ height: 0, setHeight: (_height: number) => {} });

/** The frame of a screen with text fields. It passes the height of `FormFooter` to `FormScroll`. */
export function FormScreen({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  return (
    <Screen>
      <FooterContext value={{ height, setHeight }}>{children}</FooterContext>
    </Screen>
  );
}

/** Scrolling content that keeps the focused field above the keyboard and the `FormFooter`. */
export function FormScroll({ children }: { children: ReactNode }) {
  const scrollProps = useScreenScrollProps();
  const footer = useContext(FooterContext);
  return (
    <KeyboardAwareScrollView bottomOffset={footer.height + FIELD_CLEARANCE} {...scrollProps}>
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A footer that stays above the keyboard. */
export function FormFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { setHeight } = useContext(FooterContext);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </ScreenFooter>
    </KeyboardStickyView>
  );
}
