import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/HomeScreen';
import { QuestionListScreen } from '../screens/QuestionListScreen';
import { StatisticsScreen } from '../screens/StatisticsScreen';
import type { TabRoutes } from './routes';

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
