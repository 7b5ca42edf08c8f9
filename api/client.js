import { create as createAxios, isCancel } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

/** `status` is null when no response arrived; `code` is then "timeout" or "network_error". */
export class ApiError extends Error {
  constructor({ status = null, code, message }) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
  }
}

export function createResponseError(status, body) {
  const { code = "http_error", message = `unexpected HTTP status ${status}` } = body?.error ?? {};
  return new ApiError({ status, code, message });
}

function convertAxiosError(error) {
  if (isCancel(error)) {
    return error;
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  const code = error.code === "ETIMEDOUT" ? "timeout" : "network_error";
  return new ApiError({ code, message: error.message });
}

/**
 * Returns a client bound to one session, so a request that outlives a sign-out never carries the
 * next account's token. `apiConfig` is an axios configuration with at least `baseURL`.
 */
export function createApiClient({ apiConfig, getToken, onUnauthorized }) {
  const http = createAxios({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...apiConfig
  });

  /** Resolves to the response body, or rejects with an ApiError. */
  async function sendRequest(requestConfig) {
    try {
      const headers = { Authorization: `Bearer ${getToken()}` };
      const response = await http.request({ ...requestConfig, headers });
      return response.data;
    } catch (error) {
      if (error.response?.status === 401) {
        onUnauthorized();
      }
      throw convertAxiosError(error);
    }
  }

  return { baseUrl: apiConfig.baseURL, getToken, onUnauthorized, sendRequest };
}
