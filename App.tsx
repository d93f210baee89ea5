import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/common/ToastHost';
import { AppProvider } from './src/context/AppContext';
import { LanguageProvider } from './src/context/LanguageProvider';
import { AppLauncher } from './src/navigation/AppLauncher';
import { RecoveryScreen } from './src/screens/launch/RecoveryScreen';
import type { Services } from './src/services/Services';
import { ThemeProvider } from './src/styles/ThemeProvider';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider services={services}>
            <LanguageProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <AppLauncher />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
