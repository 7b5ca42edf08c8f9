// `npm run check:bundles`: exports the production bundles and fails if their source maps list a
// module from a tooling directory.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const PLATFORMS = ["ios", "android"];
const TOOLING_PATH_PATTERN =
  /^\/(dev|test|e2e|bench|node_modules\/stamplet-dev)\/|^\/(?!node_modules\/).*\.test\.jsx?$/;

function listBundledPaths(platform) {
  const directory = path.join(ROOT_DIRECTORY, "dist/_expo/static/js", platform);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), "utf8")).sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler for Linux is built for x64 only.
const bytecodeOptions =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
execFileSync(
  process.execPath,
  [
    require.resolve("expo/bin/cli"),
    "export",
    "--source-maps",
    ...platformOptions,
    ...bytecodeOptions
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { STAMPLET_API_URL: "https://api.example.com", ...process.env },
    stdio: "inherit"
  }
);

for (const platform of PLATFORMS) {
  const bundledPaths = listBundledPaths(platform);
  // Guards against a change in the path format, which would make the pattern match nothing.
  if (!bundledPaths.includes("/Root.jsx")) {
    throw new Error(`expected the ${platform} source map to list /Root.jsx`);
  }
  const toolingPaths = bundledPaths.filter((file) => TOOLING_PATH_PATTERN.test(file));
  if (toolingPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains tooling modules: ${toolingPaths.join(", ")}`);
  }
  console.log(`${platform}: ${bundledPaths.length} modules, none from dev/, test/, e2e/ or bench/`);
}
