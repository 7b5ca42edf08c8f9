const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./e2e/harness/chromium");
const { PHONE_CONTEXT_OPTIONS } = require("./e2e/harness/displays");

const executablePath = findChromium();
// canvas.toBlob otherwise waits for idle time, which a page can lack for seconds after a capture.
const CAPTURE_ARGUMENTS = ["--enable-blink-features=NoIdleEncodingForWebTests"];

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/harness/globalSetup.js",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    launchOptions: { executablePath },
    screenshot: "only-on-failure"
  },
  projects: [
    { name: "e2e", testIgnore: "**/e2e/screens/**" },
    {
      name: "screens",
      testDir: "e2e/screens",
      timeout: 600_000,
      use: { launchOptions: { executablePath, args: CAPTURE_ARGUMENTS } }
    }
  ]
});
