const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

const TOOLING_DIRECTORIES = ["dev", "test", "e2e", "bench"];
// A layer may import only from the layers after it.
const LAYERS = [
  ["app"],
  ["components", "contexts", "hooks"],
  ["archive", "print"],
  ["photos"],
  ["sync"],
  ["services"],
  ["api", "db"],
  ["constants", "utils"]
];
const APP_FILES = ["index.js", "Root.jsx", ...LAYERS.flat().map((name) => `${name}/**/*.{js,jsx}`)];
const TEST_FILES = ["**/*.test.{js,jsx}", "test/**/*.{js,jsx}"];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat()
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "server/target/", "dev/.data/", "api/schema.d.ts"]),
  expoConfig,
  {
    rules: {
      curly: "error",
      eqeqeq: "error",
      "import/named": "error",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "max-lines": ["error", 300],
      "prefer-const": "error"
    }
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: TOOLING_DIRECTORIES }, ...layerZones] }
      ],
      // Hermes lacks these, and Jest runs on Node, which has them.
      "no-restricted-globals": ["error", "Worker"],
      "no-restricted-properties": [
        "error",
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
        { object: "Map", property: "groupBy" },
        { object: "Intl", property: "Segmenter" }
      ]
    }
  },
  {
    files: [
      "*.config.js",
      "plugins/*.js",
      "**/*.mjs",
      ...TOOLING_DIRECTORIES.map((name) => `${name}/**/*.js`)
    ],
    languageOptions: { globals: globals.node }
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ["e2e/fixtures/*.js"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] }
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "*.expect*"] }] },
    languageOptions: { globals: { ...globals.node, setTimeZone: "readonly" } }
  }
]);
