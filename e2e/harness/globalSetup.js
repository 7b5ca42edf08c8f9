const { exportWebBuild } = require("./webBuild");
const { startWebServer } = require("./webServer");

module.exports = async function setUpHarness({ metadata }) {
  exportWebBuild({ isMinified: metadata.isMinified });
  const { origin, stop } = await startWebServer();
  // Playwright's workers inherit this process's environment.
  process.env.APP_ORIGIN = origin;
  return stop;
};
