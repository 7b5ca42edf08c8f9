const { execFileSync, spawn } = require("node:child_process");
const path = require("node:path");
const { createInterface } = require("node:readline");

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
const LISTENING_PATTERN = /listening on (http:\/\/[\d.]+:\d+)/;
const RETAINED_LOG_LINE_COUNT = 50;

/** Returns the path of the server's executable: SERVER_BINARY, or else the result of a build. */
function buildServer({ profile = "dev" } = {}) {
  if (process.env.SERVER_BINARY) {
    return process.env.SERVER_BINARY;
  }
  const output = execFileSync(
    "cargo",
    ["build", "--locked", "--profile", profile, "--message-format=json-render-diagnostics"],
    {
      cwd: SERVER_DIRECTORY,
      // Otherwise the query macros would check against DATABASE_URL, which may not be migrated.
      env: { ...process.env, SQLX_OFFLINE: "true" },
      encoding: "utf8",
      maxBuffer: Infinity,
      stdio: ["ignore", "pipe", "inherit"]
    }
  );
  const messages = output.trim().split("\n");
  return messages.map((line) => JSON.parse(line)).findLast(({ executable }) => executable)
    .executable;
}

/**
 * Runs `serve` with the environment variables in `settings`, and calls `onLogLine(line)` for its
 * log. Resolves to { baseUrl, pid, exited, stop } once it listens.
 */
async function startServerProcess(binaryPath, settings, onLogLine = () => {}) {
  const child = spawn(binaryPath, ["serve"], {
    env: { ...process.env, RUST_LOG: "warn,stamplet_server::application=info", ...settings },
    stdio: ["ignore", "ignore", "pipe"]
  });
  const exited = new Promise((resolve) => child.on("close", resolve));
  let logLines = [];

  const baseUrl = await new Promise((resolve, reject) => {
    child.on("error", reject);
    exited.then((code) => {
      reject(new Error(`server exited with code ${code}:\n${logLines.join("\n")}`));
    });
    createInterface({ input: child.stderr }).on("line", (line) => {
      logLines = [...logLines, line].slice(-RETAINED_LOG_LINE_COUNT);
      onLogLine(line);
      const match = line.match(LISTENING_PATTERN);
      if (match) {
        resolve(match[1]);
      }
    });
  });

  return {
    baseUrl,
    pid: child.pid,
    exited,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    }
  };
}

module.exports = { SERVER_DIRECTORY, buildServer, startServerProcess };
