const { EventEmitter, once } = require("node:events");
const { simpleParser } = require("mailparser");
const { SMTPServer } = require("smtp-server");

const CODE_TIMEOUT_MS = 30_000;

/**
 * Starts an SMTP server on a free loopback port. It delivers nothing, and calls
 * `onMessage({ recipient, code })` for each message. Resolves to { smtpUrl, waitForCode, stop }.
 */
async function startMailCatcher(onMessage = () => {}) {
  const unreadCodes = new Map();
  const events = new EventEmitter().setMaxListeners(0);

  async function receiveMessage(stream, { envelope }) {
    const { text } = await simpleParser(stream);
    const recipient = envelope.rcptTo[0].address;
    const [code] = text.match(/\b\d{6}\b/);
    unreadCodes.set(recipient, code);
    events.emit(recipient);
    onMessage({ recipient, code });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMessage(stream, session).then(() => callback(), callback)
  });
  // The Stamplet server resets its pooled connections when it exits.
  smtpServer.on("error", (error) => console.warn(`SMTP catcher: ${error.message}`));
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,

    /** Resolves to the latest sign-in code for `recipient` that no earlier call has returned. */
    async waitForCode(recipient) {
      if (!unreadCodes.has(recipient)) {
        await once(events, recipient, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) });
      }
      const code = unreadCodes.get(recipient);
      unreadCodes.delete(recipient);
      return code;
    },

    stop: () => new Promise((resolve) => smtpServer.close(resolve))
  };
}

module.exports = { startMailCatcher };
