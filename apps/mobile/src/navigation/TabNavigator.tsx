import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { Glyph } from '../components/Icon';
import TabBar from '../components/TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  TabIcon: Glyph,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
  };
}

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    ></Tab.Navigator>
  );
}
