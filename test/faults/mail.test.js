// Delivers sign-in codes over TLS to an SMTP server on loopback.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { SMTPServer } from "smtp-server";
import { startTestServer } from "../../dev/runner/testServer";
import { createHttpTransport } from "../server/httpTransport";
import { createServerClient } from "../server/serverClient";
import { setUpDeployment } from "./support/deployment";

const PASSWORD = "p@ss/word";
const DELIVERED = { status: 204, logins: [{ password: PASSWORD, isEncrypted: true }] };
const REFUSED = { status: 503, logins: [] };

const deployment = setUpDeployment();

/** Returns { key, cert, certificatePath } of a self-signed certificate for `ipAddress`. */
function createCertificate(ipAddress = "127.0.0.1") {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-certificate-"));
  deployment.addCleanup(() => fs.rmSync(directory, { recursive: true }));
  const commandLine = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem
    -subj /CN=test -addext subjectAltName=IP:${ipAddress} -addext basicConstraints=CA:FALSE`;
  execFileSync("openssl", commandLine.split(/\s+/), { cwd: directory, stdio: "pipe" });
  const certificatePath = path.join(directory, "certificate.pem");
  const key = fs.readFileSync(path.join(directory, "key.pem"));
  return { key, cert: fs.readFileSync(certificatePath), certificatePath };
}

/** Returns { port, logins }. The server also accepts a login without TLS, to reveal one. */
async function startSmtpServer(options) {
  const logins = [];
  const smtpServer = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ password, isEncrypted: session.secure });
      callback(null, { user: username });
    }
  });
  // A refused certificate ends the handshake with an error.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  deployment.addCleanup(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { port: smtpServer.server.address().port, logins };
}

/** Resolves to the status of `POST /auth/request`, and the logins that the SMTP server received. */
async function requestCode({ scheme, query }, smtpOptions, trustedCertificate) {
  const { port, logins } = await startSmtpServer({ secure: scheme === "smtps", ...smtpOptions });
  const settings = {
    SMTP_URL: `${scheme}://sam:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}${query}`,
    SSL_CERT_FILE: trustedCertificate.certificatePath
  };
  const server = await startTestServer({ clusterUrl: deployment.cluster.url, settings });
  deployment.addCleanup(server.stop);
  const { sendJson } = createServerClient(createHttpTransport(server.baseUrl));
  const { status } = await sendJson("POST", "/auth/request", { email: "sam@example.com" });
  return { status, logins };
}

const IMPLICIT_TLS = { scheme: "smtps", query: "" };
const STARTTLS = { scheme: "smtp", query: "?tls=required" };

describe.each([
  ["implicit TLS", IMPLICIT_TLS],
  ["STARTTLS", STARTTLS]
])("with %s", (_, urlParts) => {
  test("delivers a code after an encrypted login", async () => {
    const certificate = createCertificate();

    expect(await requestCode(urlParts, certificate, certificate)).toEqual(DELIVERED);
  });

  test("sends no password to a server whose certificate is not trusted", async () => {
    expect(await requestCode(urlParts, createCertificate(), createCertificate())).toEqual(REFUSED);
  });

  test("sends no password to a server whose certificate names another host", async () => {
    const certificate = createCertificate("127.0.0.2");

    expect(await requestCode(urlParts, certificate, certificate)).toEqual(REFUSED);
  });
});

test("sends no password to a server that does not offer STARTTLS", async () => {
  const smtpOptions = { disabledCommands: ["STARTTLS"] };

  expect(await requestCode(STARTTLS, smtpOptions, createCertificate())).toEqual(REFUSED);
});
