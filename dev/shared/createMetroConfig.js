const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Metro watches only `projectRoot` by default, and the app's source lies outside it. */
function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, "../..")] };
}

module.exports = { createMetroConfig };
