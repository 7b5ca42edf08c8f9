// The fault tests need PostgreSQL's programs and SeaweedFS, so `npm test` does not run them.
const contractConfig = require("../contract/jest.config");

module.exports = {
  ...contractConfig,
  displayName: "faults",
  testMatch: ["<rootDir>/test/faults/*.test.js"],
  // Devices recover on real timers, with a backoff that starts at 5 s.
  testTimeout: 300_000
};
