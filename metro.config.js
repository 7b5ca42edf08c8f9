const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const EXCLUDED_DIRECTORIES = ["server", "screenshots", "test-results", "dev/.data", "dev/dist"];

function buildDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[^\w/]/g, "\\$&")}`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  EXCLUDED_DIRECTORIES.map(buildDirectoryPattern)
].flat();

module.exports = config;
