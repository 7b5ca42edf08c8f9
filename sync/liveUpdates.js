import { openEventSocket } from "../api/syncEvents";
import { calculateRetryDelay } from "./retryDelay";

/**
 * Keeps the live update socket open between `connect` and `disconnect`. `onChange` is also called
 * on each connection, because changes made in between sent no notification.
 */
export function createLiveUpdates(context, { onChange, onTokenRefused }) {
  let closeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function openConnection() {
    closeSocket = openEventSocket(context, {
      onMessage() {
        failureCount = 0;
        onChange();
      },
      onClose({ isTokenRefused }) {
        failureCount += 1;
        const delayMs = calculateRetryDelay(failureCount, Math.random());
        reconnectTimer = setTimeout(openConnection, delayMs);
        if (isTokenRefused) {
          onTokenRefused();
        }
      }
    });
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = null;
  }

  return {
    disconnect,
    /** Replaces an open socket too: after a network change it can be broken without having closed. */
    connect() {
      disconnect();
      failureCount = 0;
      openConnection();
    }
  };
}
