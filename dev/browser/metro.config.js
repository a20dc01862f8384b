const { createMetroConfig } = require("../shared/createMetroConfig");

module.exports = createMetroConfig(__dirname);
