const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const FINGERPRINT_PATH = path.join(BUILD_DIRECTORY, "fingerprint.txt");
const UNBUNDLED_PATH_PATTERN = /^(bench|docs|e2e|server|dev\/runner)\/|\.test\.jsx?$|\.md$/;

function calculateSourceFingerprint() {
  const gitArguments = ["ls-files", "-z", "--cached", "--others", "--exclude-standard"];
  const paths = execFileSync("git", gitArguments, { cwd: ROOT_DIRECTORY, encoding: "utf8" })
    .split("\0")
    .filter((file) => file && !UNBUNDLED_PATH_PATTERN.test(file))
    .map((file) => path.join(ROOT_DIRECTORY, file))
    .filter(fs.existsSync)
    .sort();
  const hash = createHash("sha256");
  paths.forEach((file) => hash.update(file).update(fs.readFileSync(file)));
  return hash.digest("hex");
}

/** Exports the dev project for the web in production mode, unless no source file has changed. */
function exportWebBuild() {
  const fingerprint = calculateSourceFingerprint();
  if (
    fs.existsSync(FINGERPRINT_PATH) &&
    fs.readFileSync(FINGERPRINT_PATH, "utf8") === fingerprint
  ) {
    return;
  }
  const expoArguments = ["export", "--platform", "web", "--no-minify"];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: path.dirname(BUILD_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"]
  });
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}

module.exports = { BUILD_DIRECTORY, exportWebBuild };
