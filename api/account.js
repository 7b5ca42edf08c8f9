/** @typedef {import("./schema").components["schemas"]["User"]} User */

/** @returns {Promise<User>} */
export function fetchAccount(apiClient) {
  return apiClient.sendRequest({ method: "GET", url: "/account" });
}

/** @returns {Promise<User>} */
export function patchAccount(apiClient, changes) {
  return apiClient.sendRequest({ method: "PATCH", url: "/account", data: changes });
}

export function deleteAccount(apiClient) {
  return apiClient.sendRequest({ method: "DELETE", url: "/account" });
}

/** @returns {Promise<{ token: string }>} */
export function refreshToken(apiClient) {
  return apiClient.sendRequest({ method: "POST", url: "/auth/refresh" });
}

export function revokeSession(apiClient) {
  return apiClient.sendRequest({ method: "DELETE", url: "/auth/session" });
}
