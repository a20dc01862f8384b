import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const META_DATA_NAME = "android.app.shortcuts";

type ActivityWithMetaData = AndroidConfig.Manifest.ManifestActivity & {
  "meta-data"?: AndroidConfig.Manifest.ManifestMetaData[];
};

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const applicationId = AndroidConfig.Package.getPackage(modConfig);
      if (!applicationId) throw new Error("android.package is unset in the app config.");

      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(__dirname, "android/res"), resourceDirectory, { recursive: true });

      // Gradle substitutes placeholders only in the manifest, and a shortcut needs a literal value.
      const shortcutsPath = path.join(resourceDirectory, "xml/shortcuts.xml");
      const template = await readFile(shortcutsPath, "utf8");
      await writeFile(shortcutsPath, template.replaceAll("${applicationId}", applicationId));
      return modConfig;
    },
  ]);

const withShortcutMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity: ActivityWithMetaData = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    );
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== META_DATA_NAME),
      { $: { "android:name": META_DATA_NAME, "android:resource": "@xml/shortcuts" } },
    ];
    return modConfig;
  });

/** Adds the launcher shortcuts and App Actions of plugins/android/res. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withShortcutMetaData(withShortcutResources(config));

export default withAndroidShortcuts;
