import type { ConfigContext, ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";

const REQUIRED_VARIABLES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_FEEDBACK_ADDRESS",
  "ANDROID_GOOGLE_MAPS_API_KEY",
];

const environment: Partial<Record<string, string>> = process.env;

function assertReleaseEnvironment(): void {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length === 0) return;
  throw new Error(
    `A release build needs ${missingNames.join(", ")}. Copy .env.example to .env.local and fill it in.`,
  );
}

/** Prebuild runs in development mode, but the Maps key that it writes ships in the release. */
function withPrebuildCheck(config: ExpoConfig, platform: "ios" | "android"): ExpoConfig {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      assertReleaseEnvironment();
      return modConfig;
    },
  ]);
}

/** Adds the environment's settings to app.json. Tools that only read the config need none. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  if (environment.NODE_ENV === "production") assertReleaseEnvironment();

  const androidGoogleMapsApiKey = environment.ANDROID_GOOGLE_MAPS_API_KEY;
  const configWithMaps = {
    ...config,
    plugins: [...(config.plugins ?? []), ["react-native-maps", { androidGoogleMapsApiKey }]],
  } as ExpoConfig;
  return withPrebuildCheck(withPrebuildCheck(configWithMaps, "ios"), "android");
}
