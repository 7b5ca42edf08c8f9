const ABNORMAL_CLOSE_CODE = 1006;
const REFUSED_TOKEN_CLOSE_CODE = 4401;

/**
 * The client end of `/sync/events`, with a WebSocket's interface. Events are delivered as
 * microtasks, so they need no timer. `dropConnection` ends the connection as a network failure does.
 */
export function createMemorySocket({ isReachable, findSession }) {
  let session;
  let isClosed = false;

  function emitEvent(handlerName, event) {
    Promise.resolve().then(() => socket[handlerName]?.(event));
  }

  function closeSocket(code) {
    if (!isClosed) {
      isClosed = true;
      session?.sockets.delete(serverEnd);
      emitEvent("onclose", { code });
    }
  }

  const serverEnd = {
    sendMessage: (message) => emitEvent("onmessage", { data: JSON.stringify(message) }),
    refuseToken: () => closeSocket(REFUSED_TOKEN_CLOSE_CODE)
  };

  const socket = {
    send(text) {
      session = findSession(JSON.parse(text).token);
      if (session && !isClosed) {
        session.sockets.add(serverEnd);
        serverEnd.sendMessage({ type: "ready" });
      } else {
        serverEnd.refuseToken();
      }
    },
    close: () => closeSocket(1000),
    dropConnection: () => closeSocket(ABNORMAL_CLOSE_CODE)
  };

  if (isReachable) {
    emitEvent("onopen");
  } else {
    socket.dropConnection();
  }
  return socket;
}
