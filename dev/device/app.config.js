const { expo } = require("../../app.json");

const { name, slug, version, scheme, platforms, userInterfaceStyle } = expo;

// Expo Go ignores config plugins and native settings, so only these fields are passed on.
module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle };
