import { readFileSync } from "node:fs";
import path from "node:path";
import { IOSConfig, type ConfigPlugin } from "expo/config-plugins";

const SOURCE_FILE_NAME = "EvenwayIntents.swift";

/** Adds the App Intents to the main target, because Siri does not find intents in a static pod. */
const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SOURCE_FILE_NAME,
    contents: readFileSync(path.join(__dirname, "ios", SOURCE_FILE_NAME), "utf8"),
    overwrite: true,
  });

export default withAppIntents;
