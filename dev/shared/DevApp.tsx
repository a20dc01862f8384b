import { StyleSheet, Text, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import App from "../../src/App";
import type { AppDependencies } from "../../src/dependencies";

const IS_SIMULATED = process.env.EXPO_PUBLIC_PROVIDERS !== "live";

interface DevAppProps {
  dependencies: AppDependencies;
}

/** The app, above a marker if the simulator is in use. The marker has its own row in the layout. */
const DevApp = ({ dependencies }: DevAppProps) => (
  <SafeAreaProvider>
    <View style={styles.app}>
      <App dependencies={dependencies} />
    </View>
    {IS_SIMULATED && (
      <SafeAreaView edges={["bottom"]} style={styles.marker} testID="simulator-marker">
        <Text allowFontScaling={false} style={styles.markerText}>
          Simulated journeys
        </Text>
      </SafeAreaView>
    )}
  </SafeAreaProvider>
);

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  marker: { alignItems: "center", backgroundColor: "#2E2B38" },
  markerText: { color: "#F4F2F7", fontSize: 10, lineHeight: 16 },
});

export default DevApp;
