const { execFileSync } = require("node:child_process");
const { randomBytes, randomUUID } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { startMailCatcher } = require("./mailCatcher");
const postgres = require("./postgres");
const { buildServer, startServerProcess } = require("./serverProcess");

/** Returns a random private address, so that test clients do not share the per-IP limit. */
function generateClientAddress() {
  return ["10", ...randomBytes(3)].join(".");
}

async function sendJsonRequest(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body)
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

/**
 * Starts the real server on a free port with a new database, media directory and SMTP catcher.
 * `settings` overrides its environment variables; `profile` is the Cargo profile to build;
 * `clusterUrl` names the PostgreSQL server, if it is not the default one.
 */
async function startTestServer({ settings: overrides, profile, clusterUrl } = {}) {
  const binaryPath = buildServer({ profile });
  const databaseName = `stamplet_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = postgres.replaceDatabaseName(
    clusterUrl ?? (await postgres.resolveDatabaseUrl()),
    databaseName
  );
  await postgres.createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-media-"));
  const mailCatcher = await startMailCatcher();
  const settings = {
    BIND_ADDRESS: "127.0.0.1:0",
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString("hex"),
    MAIL_FROM: "Stamplet <hello@stamplet.test>",
    MEDIA_STORE_URL: pathToFileURL(mediaDirectory).href,
    SMTP_URL: mailCatcher.smtpUrl,
    TRUSTED_PROXIES: "127.0.0.1",
    ...overrides
  };

  async function releaseResources() {
    await mailCatcher.stop();
    await postgres.dropDatabase(databaseUrl);
    fs.rmSync(mediaDirectory, { recursive: true });
  }

  let serverProcess = await startServerProcess(binaryPath, settings).catch(async (error) => {
    await releaseResources();
    throw error;
  });
  const { baseUrl } = serverProcess;

  return {
    baseUrl,
    binaryPath,
    databaseUrl,
    mediaDirectory,
    settings,
    getPid: () => serverProcess.pid,
    waitForCode: mailCatcher.waitForCode,

    /** Signs in through the API. Resolves to { baseUrl, email, token, user, sendRequest }. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const clientHeaders = { "X-Forwarded-For": generateClientAddress() };
      await sendJsonRequest("POST", `${baseUrl}/auth/request`, { email }, clientHeaders);
      const body = { email, code: await mailCatcher.waitForCode(email) };
      const verifyUrl = `${baseUrl}/auth/verify`;
      const { token, user } = await sendJsonRequest("POST", verifyUrl, body, clientHeaders);
      const sendRequest = (method, route, data) =>
        sendJsonRequest(method, baseUrl + route, data, { Authorization: `Bearer ${token}` });
      return { baseUrl, email, token, user, sendRequest };
    },

    /** Runs a subcommand, such as "grant-membership", and returns its output. */
    runCommand: (...commandArguments) =>
      execFileSync(binaryPath, commandArguments, {
        env: { ...process.env, ...settings },
        encoding: "utf8"
      }),

    /** Stops the process and keeps its data; `startProcess` starts it again at `baseUrl`. */
    stopProcess: (signal) => serverProcess.stop(signal),

    async startProcess() {
      const BIND_ADDRESS = new URL(baseUrl).host;
      serverProcess = await startServerProcess(binaryPath, { ...settings, BIND_ADDRESS });
    },

    /** Stops everything and deletes the database and the media directory. */
    async stop() {
      await serverProcess.stop("SIGKILL");
      await releaseResources();
    }
  };
}

module.exports = { generateClientAddress, startTestServer };
