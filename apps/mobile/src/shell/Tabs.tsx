import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import type { TabParams } from '../data/navigation';
import { screenLayout } from './screen-layout';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';

// Off by default on the web, where the keyboard could then reach the controls of hidden tabs.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component, title }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
