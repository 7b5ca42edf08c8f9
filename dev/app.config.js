const { expo } = require("../app.json");

/** Rewrites each "./" path in `config`, which is relative to the repository root. */
function rebasePaths(config) {
  return JSON.parse(JSON.stringify(config).replaceAll('"./', '"../'));
}

module.exports = {
  ...rebasePaths(expo),
  platforms: [...expo.platforms, "web"],
  web: { output: "single" }
};
