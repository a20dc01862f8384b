import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useIsMotionEnabled } from "../hooks/Global/useDeviceStatus";
import { useTheme } from "../hooks/Global/useTheme";
import { useIncomingLinks } from "../hooks/Links/useIncomingLinks";
import EnterCodeScreen from "../screens/EnterCodeScreen";
import LinkDeviceScreen from "../screens/LinkDeviceScreen";
import OpenLinkScreen from "../screens/OpenLinkScreen";
import PersonEditScreen from "../screens/PersonEditScreen";
import PlaceSearchScreen from "../screens/PlaceSearchScreen";
import PrivacyScreen from "../screens/PrivacyScreen";
import ResultDetailScreen from "../screens/ResultDetailScreen";
import ResultsScreen from "../screens/ResultsScreen";
import SearchingScreen from "../screens/SearchingScreen";
import ShortcutsScreen from "../screens/ShortcutsScreen";
import ShowCodeScreen from "../screens/ShowCodeScreen";
import TabNavigator from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Swipe back starts only at the edge, so that panning the map does not close the screen. */
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const RootNavigator = () => {
  const { isDark, colors } = useTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useIncomingLinks(navigationRef, isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionEnabled ? "default" : "none" }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="Searching" component={SearchingScreen} options={MAP_SCREEN_OPTIONS} />
        <Stack.Screen name="Results" component={ResultsScreen} options={MAP_SCREEN_OPTIONS} />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="OpenLink" component={OpenLinkScreen} />
        <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
        <Stack.Screen name="LinkDevice" component={LinkDeviceScreen} />
        <Stack.Screen name="ShowCode" component={ShowCodeScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
