import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '../hooks/routes';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { QuestionListScreen } from '../screens/QuestionList/QuestionListScreen';
import { StatisticsScreen } from '../screens/Statistics/StatisticsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return <TabBar activeIndex={state.index} navigation={navigation} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Questions" getComponent={() => QuestionListScreen} />
      <Tab.Screen name="Statistics" getComponent={() => StatisticsScreen} />
    </Tab.Navigator>
  );
}
