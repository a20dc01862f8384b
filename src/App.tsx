import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./components/Global/ToastHost";
import { FONT_ASSETS } from "./constants/fonts";
import { ServicesContext } from "./contexts/ServicesContext";
import type { AppDependencies } from "./dependencies";
import { createServices, hydrateStores, startServices } from "./createServices";
import RootNavigator from "./navigation/RootNavigator";
import RecoveryScreen from "./screens/RecoveryScreen";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
}

const App = ({ dependencies }: AppProps) => {
  const [services] = useState(() => createServices(dependencies));
  const [isHydrated, setIsHydrated] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void hydrateStores(services).then(() => setIsHydrated(true));
  }, [services]);

  useEffect(() => (isHydrated ? startServices(services) : undefined), [isHydrated, services]);

  if (!isHydrated || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
