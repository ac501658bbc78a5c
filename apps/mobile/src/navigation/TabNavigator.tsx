import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../components/Icon';
import TabBar from '../components/TabBar';
import HomeScreen from '../screens/home/HomeScreen';
import SearchScreen from '../screens/search/SearchScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SpacesScreen from '../screens/spaces/SpacesScreen';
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
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', House)}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions('Search', Search)}
      />
      <Tab.Screen
        name="Spaces"
        component={SpacesScreen}
        options={createTabOptions('Spaces', Users)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
