import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LearnScreen } from '@/screens/LearnScreen';
import { NamesScreen } from '@/screens/NamesScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { FloatingTabBar } from './FloatingTabBar';
import { FocusedRecords } from './FocusedRecords';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
      screenLayout={({ children }) => <FocusedRecords>{children}</FocusedRecords>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Names" component={NamesScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
