import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export const TabNavigator = (): ReactNode => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Favorites" component={FavoritesScreen} />
    <Tabs.Screen name="Assistant" component={AssistantScreen} />
    <Tabs.Screen name="Messages" component={MessagesScreen} />
  </Tabs.Navigator>
);
