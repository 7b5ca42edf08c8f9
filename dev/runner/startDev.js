// `npm run dev`: starts the SMTP catcher, the server and Expo, and stops them together.
const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const path = require("node:path");
const { parseArgs, styleText } = require("node:util");
const { buildServerSettings, LOOPBACK_ADDRESS, selectLanAddress } = require("./devSettings");
const { startMailCatcher } = require("./mailCatcher");
const { createDatabaseIfMissing, resolveDatabaseUrl } = require("./postgres");
const { buildServer, startServerProcess } = require("./serverProcess");

const DEV_DIRECTORY = path.dirname(__dirname);
const OPTIONS = {
  localhost: { type: "boolean", default: false },
  host: { type: "string" },
  port: { type: "string", default: "8081" },
  "api-port": { type: "string", default: "8080" }
};

/** Expo would otherwise move to another port, which the redirect allowlist does not name. */
async function assertPortAvailable(host, port, optionName) {
  const probeServer = net.createServer().listen(Number(port), host);
  await once(probeServer, "listening").catch(({ code }) => {
    throw new Error(
      `cannot listen on ${host}:${port} (${code}); to change the port, ` +
        `run \`npm run dev -- --${optionName} NUMBER\``
    );
  });
  await once(probeServer.close(), "close");
}

function printSignInCode({ recipient, code }) {
  console.log(`\nSign-in code for ${recipient}: ${styleText("bold", code)}\n`);
}

function startExpo({ host, expoPort, apiBaseUrl }) {
  const hostOption = host === LOOPBACK_ADDRESS ? "--localhost" : "--lan";
  const expoArguments = ["start", DEV_DIRECTORY, "--go", hostOption, "--port", expoPort];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_PUBLIC_API_URL: apiBaseUrl },
    stdio: "inherit"
  });
}

async function runDevStack() {
  const { values: options } = parseArgs({ options: OPTIONS });
  const { port: expoPort, "api-port": apiPort } = options;
  const host = options.localhost ? LOOPBACK_ADDRESS : (options.host ?? selectLanAddress());
  await assertPortAvailable(host, expoPort, "port");
  await assertPortAvailable(host, apiPort, "api-port");
  const databaseUrl = await resolveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const binaryPath = buildServer();

  const mailCatcher = await startMailCatcher(printSignInCode);
  const dataDirectory = path.join(DEV_DIRECTORY, ".data");
  const settings = {
    ...buildServerSettings({ host, apiPort, expoPort, dataDirectory }),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl
  };
  const server = await startServerProcess(binaryPath, settings, (line) =>
    console.log(`[server] ${line}`)
  );
  console.log(`Browser preview: http://localhost:${expoPort}`);
  console.log("Sign in with any email address. Its code appears here.");

  const expo = startExpo({ host, expoPort, apiBaseUrl: server.baseUrl });
  // Expo reads Ctrl-C from the terminal itself, so its exit also stops the others.
  const expoExited = once(expo, "exit").then(([code]) => code);
  const signalReceived = ["SIGINT", "SIGTERM", "SIGHUP"].map(
    (signal) => new Promise((resolve) => process.on(signal, () => resolve(0)))
  );
  const exitCode = await Promise.race([expoExited, server.exited, ...signalReceived]);
  expo.kill();
  await Promise.all([expoExited, server.stop()]);
  await mailCatcher.stop();
  return exitCode ?? 1;
}

runDevStack().then(process.exit, (error) => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
