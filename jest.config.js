const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const IGNORED_DIRECTORIES = ["<rootDir>/server/", "/dist/"];
// Tests that need React Native or an Expo module run once per platform; the others run on Node.
const PHONE_TEST_PATTERNS = ["<rootDir>/**/*.test.jsx", "<rootDir>/services/**/*.test.js"];

function buildPhoneProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testEnvironment: "<rootDir>/test/config/phoneEnvironment.js",
    testMatch: PHONE_TEST_PATTERNS,
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    setupFilesAfterEnv: ["<rootDir>/test/config/setupPhone.js"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@shopify|lucide|standard-navigation))",
      ...preset.transformIgnorePatterns.slice(1)
    ]
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "<rootDir>/test/config/nodeEnvironment.js",
      testMatch: ["<rootDir>/**/*.test.js", "!**/services/**", "!**/test/{contract,faults}/**"],
      modulePathIgnorePatterns: IGNORED_DIRECTORIES
    },
    buildPhoneProject("ios", iosPreset),
    buildPhoneProject("android", androidPreset)
  ]
};
