/** @typedef {import("./schema").components["schemas"]["User"]} User */

/** @returns {Promise<User>} */
export function fetchAccount(apiClient, signal) {
  return apiClient.sendRequest({ method: "GET", url: "/account", signal });
}

/** @returns {Promise<User>} */
export function patchAccount(apiClient, changes, signal) {
  return apiClient.sendRequest({ method: "PATCH", url: "/account", data: changes, signal });
}

export function deleteAccount(apiClient) {
  return apiClient.sendRequest({ method: "DELETE", url: "/account" });
}

/** @returns {Promise<{ token: string }>} */
export function refreshToken(apiClient, signal) {
  return apiClient.sendRequest({ method: "POST", url: "/auth/refresh", signal });
}

export function revokeSession(apiClient) {
  return apiClient.sendRequest({ method: "DELETE", url: "/auth/session" });
}
