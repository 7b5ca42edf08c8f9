const { once } = require("node:events");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { BUILD_DIRECTORY } = require("./webBuild");

/** Requests under this path fail with a network error, as they do when a server is down. */
const UNREACHABLE_API_PATH = "/unreachable-api";

const CONTENT_TYPES = {
  ".css": "text/css",
  ".html": "text/html",
  ".jpg": "image/jpeg",
  ".js": "text/javascript",
  ".png": "image/png",
  ".wasm": "application/wasm"
};

/** Returns the file that serves `url`. Every route of the app is served by index.html. */
function resolveBuildFile(url) {
  const pathname = path.normalize(decodeURIComponent(new URL(url, "http://localhost").pathname));
  const file = path.join(BUILD_DIRECTORY, pathname);
  const isFile = fs.statSync(file, { throwIfNoEntry: false })?.isFile();
  return isFile ? file : path.join(BUILD_DIRECTORY, "index.html");
}

function handleRequest(request, response) {
  if (request.url.startsWith(UNREACHABLE_API_PATH)) {
    request.socket.destroy();
    return;
  }
  const file = resolveBuildFile(request.url);
  response.setHeader(
    "Content-Type",
    CONTENT_TYPES[path.extname(file)] ?? "application/octet-stream"
  );
  fs.createReadStream(file).pipe(response);
}

/** Serves the web build on a free port. Resolves to { origin, stop }. */
async function startWebServer() {
  const server = http.createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections()
  };
}

module.exports = { UNREACHABLE_API_PATH, resolveBuildFile, startWebServer };
