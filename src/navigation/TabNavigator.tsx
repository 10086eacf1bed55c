import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { ClientsScreen } from "@/screens/clients/ClientsScreen";
import { InsightsScreen } from "@/screens/insights/InsightsScreen";
import { JobsScreen } from "@/screens/jobs/JobsScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import type { TabParamList } from "@/types/navigation";

import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Jobs" getComponent={() => JobsScreen} />
      <Tabs.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
