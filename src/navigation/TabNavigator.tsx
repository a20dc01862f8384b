import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import PlanScreen from "../screens/PlanScreen";
import SettingsScreen from "../screens/SettingsScreen";
import TabBar from "./TabBar";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

const TabNavigator = () => (
  <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Plan" component={PlanScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
