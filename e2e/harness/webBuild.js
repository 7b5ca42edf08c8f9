const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const FINGERPRINT_PATH = path.join(BUILD_DIRECTORY, "fingerprint.txt");
const UNBUNDLED_PATH_PATTERNS = [
  /^(android|bench|coverage|docs|e2e|ios|screenshots|server|test|test-results)$/,
  /(^|\/)(\.[^/]+|dist|node_modules)$/,
  /\.(test\.jsx?|md|log)$/
];

/** Returns the files under `directory`, relative to the repository root, that a bundle can include. */
function listSourceFiles(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .flatMap((entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      if (UNBUNDLED_PATH_PATTERNS.some((pattern) => pattern.test(entryPath))) {
        return [];
      }
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });
}

function calculateSourceFingerprint() {
  const hash = createHash("sha256");
  for (const file of listSourceFiles(".")) {
    hash.update(file).update(fs.readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest("hex");
}

/** Exports the dev project for the web in production mode, unless no source file has changed. */
function exportWebBuild({ isMinified = false } = {}) {
  const expoArguments = ["export", "--platform", "web", ...(isMinified ? [] : ["--no-minify"])];
  const fingerprint = [calculateSourceFingerprint(), ...expoArguments].join(" ");
  if (
    fs.existsSync(FINGERPRINT_PATH) &&
    fs.readFileSync(FINGERPRINT_PATH, "utf8") === fingerprint
  ) {
    return;
  }
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: path.dirname(BUILD_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"]
  });
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}

module.exports = { BUILD_DIRECTORY, exportWebBuild };
