const { version } = require("../../package.json");

// Expo Go ignores the config plugins and native settings of the root app config.
module.exports = {
  name: "Evenway",
  slug: "evenway",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
};
