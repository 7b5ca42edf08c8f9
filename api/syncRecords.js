/** Resolves to { accepted, conflicts, rejected }. A 409 carries that body too. */
export function putRecords(apiClient, records, signal) {
  return apiClient.sendRequest({
    method: "PUT",
    url: "/sync/records",
    data: { records },
    validateStatus: (status) => status === 200 || status === 409,
    signal
  });
}

/** Resolves to { records, cursor, hasMore }. A null `cursor` means from the start. */
export function fetchRecords(apiClient, cursor, signal) {
  const params = cursor === null ? {} : { since: cursor };
  return apiClient.sendRequest({ method: "GET", url: "/sync/records", params, signal });
}
