import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LearnHomeScreen } from '../screens/learn/LearnHomeScreen';
import { ComparisonScreen } from '../screens/reports/ComparisonScreen';
import { ReportScreen } from '../screens/reports/report/ReportScreen';
import { ReportListScreen } from '../screens/reports/ReportListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoeHomeScreen } from '../screens/shoe/ShoeHomeScreen';
import { StrategyDetailScreen } from '../screens/strategies/StrategyDetailScreen';
import { StrategyLibraryScreen } from '../screens/strategies/StrategyLibraryScreen';
import type { ReportsStackParamList, StrategiesStackParamList } from './types';

const Learn = createNativeStackNavigator<{ LearnHome: undefined }>();
const Shoe = createNativeStackNavigator<{ ShoeHome: undefined }>();
const Strategies = createNativeStackNavigator<StrategiesStackParamList>();
const Reports = createNativeStackNavigator<ReportsStackParamList>();
const Settings = createNativeStackNavigator<{ Settings: undefined }>();

/**
 * Screens draw their own header, which can run into the table surface. The iOS back swipe starts only at the
 * edge, because a full-screen one would take the drags meant for charts and sliders.
 */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function LearnStack() {
  return (
    <Learn.Navigator screenOptions={STACK_OPTIONS}>
      <Learn.Screen name="LearnHome" component={LearnHomeScreen} />
    </Learn.Navigator>
  );
}

export function ShoeStack() {
  return (
    <Shoe.Navigator screenOptions={STACK_OPTIONS}>
      <Shoe.Screen name="ShoeHome" component={ShoeHomeScreen} />
    </Shoe.Navigator>
  );
}

export function StrategiesStack() {
  return (
    <Strategies.Navigator screenOptions={STACK_OPTIONS}>
      <Strategies.Screen name="StrategyLibrary" component={StrategyLibraryScreen} />
      <Strategies.Screen name="StrategyDetail" component={StrategyDetailScreen} />
    </Strategies.Navigator>
  );
}

export function ReportsStack() {
  return (
    <Reports.Navigator screenOptions={STACK_OPTIONS}>
      <Reports.Screen name="ReportList" component={ReportListScreen} />
      <Reports.Screen name="Report" component={ReportScreen} />
      <Reports.Screen name="Comparison" component={ComparisonScreen} />
    </Reports.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Settings.Navigator screenOptions={STACK_OPTIONS}>
      <Settings.Screen name="Settings" component={SettingsScreen} />
    </Settings.Navigator>
  );
}
