import WebSocket from "ws";
import { generateClientAddress } from "../../dev/runner/testServer";

function buildUploadForm({ stampId, bytes }) {
  const form = new FormData();
  form.append("stampId", stampId);
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

async function readResponseBody(response) {
  if (response.headers.get("Content-Type") === "image/jpeg") {
    return new Uint8Array(await response.arrayBuffer());
  }
  return response.status === 204 ? undefined : JSON.parse(await response.text());
}

/** Returns the transport of `createTransportServices` for the real server at `baseUrl`. */
export function createHttpTransport(baseUrl) {
  return {
    // `ws` throws an "error" event that has no listener. A "close" event follows it.
    openSocket: () =>
      new WebSocket(`${baseUrl.replace("http", "ws")}/sync/events`).on("error", () => {}),

    async sendRequest({ method, path, query, authorization, json, upload, clientAddress }) {
      const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(query)}`, {
        method,
        headers: {
          // A restore blocks the event loop, and the server may close an idle connection meanwhile.
          Connection: "close",
          "X-Forwarded-For": clientAddress ?? generateClientAddress(),
          ...(authorization && { Authorization: authorization }),
          ...(json && { "Content-Type": "application/json" })
        },
        body: upload ? buildUploadForm(upload) : json
      });
      return { status: response.status, body: await readResponseBody(response) };
    }
  };
}
