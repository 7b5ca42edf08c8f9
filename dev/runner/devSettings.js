const { randomBytes } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { expo } = require("../../app.json");

const LOOPBACK_ADDRESS = "127.0.0.1";
// In order of preference: container bridges usually take 172.x, and VPNs 10.x.
const LAN_ADDRESS_PATTERNS = [/^192\.168\./, /^10\./, /./];

/** `networkInterfaces` is the result of `os.networkInterfaces()`. */
function selectLanAddress(networkInterfaces = os.networkInterfaces()) {
  const addresses = Object.values(networkInterfaces)
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const [lanAddress] = LAN_ADDRESS_PATTERNS.flatMap((pattern) =>
    addresses.filter((address) => pattern.test(address))
  );
  if (!lanAddress) {
    throw new Error("no network interface has an IPv4 address; run `npm run dev -- --localhost`");
  }
  return lanAddress;
}

/** The secret is created once, so that sessions survive a restart. */
function loadJwtSecret(dataDirectory) {
  const secretPath = path.join(dataDirectory, "jwt-secret");
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, "utf8");
}

/** Returns the server's settings for clients that reach this computer at `host`. */
function buildServerSettings({ host, apiPort, expoPort, dataDirectory }) {
  const mediaDirectory = path.join(dataDirectory, "media");
  fs.mkdirSync(mediaDirectory, { recursive: true });
  const browserOrigins = ["localhost", LOOPBACK_ADDRESS].map(
    (name) => `http://${name}:${expoPort}`
  );
  const redirectUris = [
    `${expo.scheme}://sign-in`,
    `exp://${host}:${expoPort}/--/sign-in`,
    ...browserOrigins.map((origin) => `${origin}/sign-in`)
  ];
  return {
    AUTH_REDIRECT_URIS: redirectUris.join(","),
    BIND_ADDRESS: `${host}:${apiPort}`,
    CORS_ALLOWED_ORIGINS: browserOrigins.join(","),
    JWT_SECRET: loadJwtSecret(dataDirectory),
    MAIL_FROM: "Stamplet <hello@stamplet.test>",
    MEDIA_STORE_URL: pathToFileURL(mediaDirectory).href
  };
}

module.exports = { LOOPBACK_ADDRESS, buildServerSettings, selectLanAddress };
