import { EventEmitter } from "node:events";
import { formatRecordKey } from "../../../db/recordRows";
import { waitUntil } from "../../helpers/waitUntil";
import { createHttpTransport } from "../../server/httpTransport";

/**
 * Returns a transport to `baseUrl` that records what the server acknowledged. `events` emits
 * "push" or "upload" after each acknowledgment, and "failure" after a 5xx or a lost response.
 */
export function createRecordingTransport(baseUrl) {
  const transport = createHttpTransport(baseUrl);
  const events = new EventEmitter();
  const acknowledged = { records: [], photoStampIds: [] };
  let activeRequestCount = 0;
  let pause = null;

  function recordResponse({ json, upload }, { status, body }) {
    if (status >= 500) {
      events.emit("failure");
    } else if (body?.photoRemoteKey) {
      acknowledged.photoStampIds.push(upload.stampId);
      events.emit("upload");
    } else if (body?.accepted) {
      const acceptedKeys = new Set(body.accepted.map(formatRecordKey));
      const { records } = JSON.parse(json);
      acknowledged.records.push(
        ...records.filter((record) => acceptedKeys.has(formatRecordKey(record)))
      );
      events.emit("push");
    }
  }

  return {
    acknowledged,
    events,
    openSocket: transport.openSocket,

    async sendRequest(request) {
      await pause;
      activeRequestCount += 1;
      try {
        const response = await transport.sendRequest(request);
        recordResponse(request, response);
        return response;
      } catch (error) {
        events.emit("failure");
        throw error;
      } finally {
        activeRequestCount -= 1;
      }
    },

    /** Runs `task` while no request is active, and delays new requests until it ends. */
    async runWhilePaused(task) {
      const result = waitUntil(() => activeRequestCount === 0).then(task);
      pause = result.catch(() => {});
      return result;
    }
  };
}
