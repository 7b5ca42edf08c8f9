/** Returns functions that send requests to `server` with `token` and resolve to { status, body }. */
export function createServerClient(server, token) {
  const sendRequest = (request) =>
    server.sendRequest({ ...request, authorization: token && `Bearer ${token}` });
  const sendJson = (method, path, body) =>
    sendRequest({ method, path, json: JSON.stringify(body) });
  const pullRecords = (query) => sendRequest({ method: "GET", path: "/sync/records", query });

  return {
    sendJson,
    pullRecords,
    pushRecords: (records) => sendJson("PUT", "/sync/records", { records }),
    uploadPhoto: (stampId, bytes) =>
      sendRequest({ method: "POST", path: "/media", upload: { stampId, bytes } }),
    /** Resolves to the account's first 1,000 records. */
    listRecords: async () => (await pullRecords({ limit: 1000 })).body.records
  };
}
