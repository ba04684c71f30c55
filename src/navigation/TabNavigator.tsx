import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="FitmentTab">
        {() => <TabStack initialRouteName="FitmentHome" />}
      </Tabs.Screen>
      <Tabs.Screen name="CatalogTab">
        {() => <TabStack initialRouteName="Catalog" />}
      </Tabs.Screen>
      <Tabs.Screen name="OrderPadTab">
        {() => <TabStack initialRouteName="OrderPad" />}
      </Tabs.Screen>
      <Tabs.Screen name="KnowledgeTab">
        {() => <TabStack initialRouteName="Knowledge" />}
      </Tabs.Screen>
      <Tabs.Screen name="SettingsTab">
        {() => <TabStack initialRouteName="Settings" />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
