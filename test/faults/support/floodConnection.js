import { once } from "node:events";
import net from "node:net";

const FLOOD_BYTES = 256 * 1024 * 1024;

/**
 * Connects to `baseUrl`, sends `head`, then repeats `chunk` until the server closes the connection
 * or FLOOD_BYTES are sent. It ignores the response, as a faulty client would. Resolves to
 * { response, refusalMs }: the bytes received, and the time at which the last of them arrived.
 */
export async function floodConnection(baseUrl, head, chunk) {
  const { hostname, port } = new URL(baseUrl);
  const socket = net.connect({ host: hostname, port });
  await once(socket, "connect");
  const startTime = performance.now();
  const result = { response: Buffer.alloc(0), refusalMs: null };
  socket.on("data", (data) => {
    result.response = Buffer.concat([result.response, data]);
    result.refusalMs = performance.now() - startTime;
  });
  // The server resets a connection that it closes with unread input.
  socket.on("error", () => {});

  socket.write(head);
  while (socket.writable && socket.bytesWritten < FLOOD_BYTES) {
    await new Promise((resolve) => socket.write(chunk, () => setImmediate(resolve)));
  }
  socket.destroy();
  return result;
}

export function encodeRequestHead(requestLine, headers) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${requestLine} HTTP/1.1\r\nHost: 127.0.0.1\r\n${headerLines.join("")}\r\n`;
}

/** Encodes ASCII `text` as one chunk of `Transfer-Encoding: chunked`. */
export function encodeChunk(text) {
  return `${text.length.toString(16)}\r\n${text}\r\n`;
}
