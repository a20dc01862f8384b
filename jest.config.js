/** Packages that publish only ES modules, which jest must transform. */
const ES_MODULE_PACKAGES = [
  "flatqueue",
  "geokdbush",
  "kdbush",
  "p-limit",
  "p-queue",
  "p-timeout",
  "tinyqueue",
  "yocto-queue",
];

const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "standard-navigation",
];

const IGNORED_PATHS = ["<rootDir>/.cache/", "<rootDir>/dist/"];

const createNodeProject = (displayName, testMatch, overrides = {}) => ({
  displayName,
  testMatch,
  testEnvironment: "node",
  transform: { "\\.[jt]s$": "@swc/jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
  modulePathIgnorePatterns: IGNORED_PATHS,
  ...overrides,
});

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")}))`,
  ],
  modulePathIgnorePatterns: IGNORED_PATHS,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("unit", ["**/*.test.ts"], {
      testPathIgnorePatterns: ["/node_modules/", "\\.(emulator|browser|recordings)\\.test\\.ts$"],
    }),
    createPlatformProject("ios"),
    createPlatformProject("android"),
    createNodeProject("emulator", ["**/*.emulator.test.ts"]),
    createNodeProject("browser", ["**/*.browser.test.ts"]),
    createNodeProject("recordings", ["**/*.recordings.test.ts"]),
  ],
};
