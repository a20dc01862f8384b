const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/__tests__/**", "**/*.test.*", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", ".cache", "android", "ios", "functions/lib"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["**/*.js", ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ["index.ts", "src/**", "core/**", "functions/**", "plugins/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            { target: ".", from: ["./dev", "./e2e", "./bench"] },
            { target: "./core", from: ["./src", "./functions"] },
            { target: "./functions", from: "./src" },
            { target: "./src", from: "./functions" },
            {
              target: ["./src/*.*", "./src/!(native)/**/*"],
              from: "./src/native",
              message: "Only entry points import native adapters; use AppDependencies.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "firebase*", "@firebase/*"] },
      ],
    },
  },
]);
