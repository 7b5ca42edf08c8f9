import { once } from "node:events";
import net from "node:net";

/**
 * Forwards a free loopback port to the host and port of `targetUrl`. Resolves to
 * { url, partitionAt, stop }.
 */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let partitionedSockets = new Set();
  let trigger = null;

  function forwardData(source, target) {
    sockets.add(source);
    source.on("data", (data) => {
      if (trigger && data.includes(trigger.text)) {
        partitionedSockets = new Set(sockets);
        trigger.resolve();
        trigger = null;
      }
      if (!partitionedSockets.has(source)) {
        target.write(data);
      }
    });
    // A "close" event follows each error.
    source.on("error", () => {});
    source.on("close", () => partitionedSockets.has(source) || target.destroy());
  }

  const server = net.createServer((client) => {
    const upstream = net.connect({ host: hostname, port });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: Object.assign(new URL(targetUrl), { port: server.address().port }).href,

    /**
     * From the first packet that contains `text`, discards the traffic of every open connection
     * without closing it, as a failed host or NAT gateway does. Later connections work.
     */
    partitionAt: (text) => new Promise((resolve) => (trigger = { text, resolve })),

    stop() {
      sockets.forEach((socket) => socket.destroy());
      return once(server.close(), "close");
    }
  };
}
