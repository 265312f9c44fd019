import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {AddressSearchScreen} from '@/screens/AddressSearchScreen/AddressSearchScreen';
import {SavedPlacesScreen} from '@/screens/SavedPlacesScreen/SavedPlacesScreen';
import {SettingsMenuScreen} from '@/screens/SettingsMenuScreen/SettingsMenuScreen';

import {AppTabBar} from './AppTabBar';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <AppTabBar {...tabBarProps} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Search" component={AddressSearchScreen} />
      <Tab.Screen name="Saved" component={SavedPlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsMenuScreen} />
    </Tab.Navigator>
  );
}
