import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TapBlocker } from '../components/common/TapBlocker';
import { WelcomeScreen } from '../screens/launch/WelcomeScreen';
import { DrillScreen } from '../screens/learn/drill/DrillScreen';
import { LessonScreen } from '../screens/learn/LessonScreen';
import { ReportShoeScreen } from '../screens/reports/ReportShoeScreen';
import { DocumentScreen } from '../screens/settings/DocumentScreen';
import { PaywallScreen } from '../screens/settings/paywall/PaywallScreen';
import { ShoeReplayScreen } from '../screens/shoe/replay/ShoeReplayScreen';
import { ShoeSetupScreen } from '../screens/shoe/ShoeSetupScreen';
import { ShoeTableScreen } from '../screens/shoe/table/ShoeTableScreen';
import { StrategyEditorScreen } from '../screens/strategies/editor/StrategyEditorScreen';
import { SimulationSetupScreen } from '../screens/strategies/setup/SimulationSetupScreen';
import { ExportScreen } from '../screens/strategies/transfer/ExportScreen';
import { ImportScreen } from '../screens/strategies/transfer/ImportScreen';
import { useTheme } from '../styles/useTheme';
import { TabNavigator } from './TabNavigator';
import { STACK_OPTIONS } from './TabStacks';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Tasks slide up but are not native modals, which on iOS would cover the toast host. */
const TASK_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator({ isFirstLaunch }: { isFirstLaunch: boolean }) {
  const { scheme, colors } = useTheme();
  const { background, card, border, text, primaryText: primary } = colors;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background, card, border, text, primary },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        layout={({ children, state }) => (
          <>
            {children}
            <TapBlocker key={state.routes[state.index].key} />
          </>
        )}
      >
        {isFirstLaunch ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="ShoeSetup" component={ShoeSetupScreen} />
        <Stack.Screen name="ShoeTable" component={ShoeTableScreen} />
        <Stack.Screen name="ShoeReplay" component={ShoeReplayScreen} />
        <Stack.Screen name="SimulationSetup" component={SimulationSetupScreen} />
        <Stack.Screen name="ReportShoe" component={ReportShoeScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Group screenOptions={TASK_OPTIONS}>
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="StrategyEditor" component={StrategyEditorScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
