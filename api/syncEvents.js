const REFUSED_TOKEN_CLOSE_CODE = 4401;

/**
 * Opens the live update socket. Calls `onMessage` when the server is ready and after each change,
 * and `onClose({ isTokenRefused })` if the connection ends. Returns the function that closes it.
 */
export function openEventSocket({ apiClient, openSocket }, { onMessage, onClose }) {
  const socket = openSocket(`${apiClient.baseUrl.replace(/^http/, "ws")}/sync/events`);
  socket.onopen = () => socket.send(JSON.stringify({ token: apiClient.getToken() }));
  socket.onmessage = () => onMessage();
  socket.onclose = ({ code }) => onClose({ isTokenRefused: code === REFUSED_TOKEN_CLOSE_CODE });
  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
