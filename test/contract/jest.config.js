// The contract tests need Rust and PostgreSQL, so they run apart from the app's tests.
const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  displayName: "contract",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/contract/*.test.js"],
  testTimeout
};
