import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { getFontStyle } from '../styles/typography';
import { useTheme } from '../styles/useTheme';
import { LearnStack, ReportsStack, SettingsStack, ShoeStack, StrategiesStack } from './TabStacks';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'LearnTab', component: LearnStack, titleKey: 'tabs.learn', icon: 'school' },
  { name: 'ShoeTab', component: ShoeStack, titleKey: 'tabs.shoe', icon: 'albums' },
  { name: 'StrategiesTab', component: StrategiesStack, titleKey: 'tabs.strategies', icon: 'git-branch' },
  { name: 'ReportsTab', component: ReportsStack, titleKey: 'tabs.reports', icon: 'stats-chart' },
  { name: 'SettingsTab', component: SettingsStack, titleKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // The tab bar already clears the home indicator, so the screens above it have no bottom inset.
  const screenInsets = { ...insets, bottom: 0 };

  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarLabelStyle: [styles.label, getFontStyle(700, t(titleKey))],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primaryText' : 'secondaryText'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 10.5, lineHeight: 15, fontWeight: 'normal' } });
