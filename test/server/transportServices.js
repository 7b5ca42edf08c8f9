import { randomUUID } from "node:crypto";
import { AxiosError } from "axios";

const BASE_URL = "https://api.stamplet.test";

/** Settles as `promise` does, unless `signal` aborts or `timeoutMs` elapses first. */
function limitRequest(promise, signal, timeoutMs) {
  let timer;
  let handleAbort;
  return new Promise((resolve, reject) => {
    handleAbort = () => reject(new Error("the request was aborted"));
    signal?.addEventListener("abort", handleAbort);
    if (timeoutMs) {
      const handleTimeout = () => reject(new AxiosError("the request timed out", "ETIMEDOUT"));
      timer = setTimeout(handleTimeout, timeoutMs);
    }
    promise.then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener("abort", handleAbort);
  });
}

/**
 * Returns the `apiConfig`, `photoTransfer` and `openSocket` services over `transport`, which has
 * `openSocket()` and `sendRequest({ method, path, query, authorization, json, upload })`. The latter
 * resolves to { status, body }, and rejects when no response arrives.
 */
export function createTransportServices(transport, photoStorage) {
  async function adaptAxiosRequest(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params,
      authorization: config.headers.Authorization,
      json: config.data
    };
    const sending = transport.sendRequest(request);
    const { status, body } = await limitRequest(sending, config.signal, config.timeout);
    const response = { status, data: body, headers: {}, config };
    if (!config.validateStatus(status)) {
      throw new AxiosError(`status is ${status}`, "ERR_BAD_RESPONSE", config, request, response);
    }
    return response;
  }

  function sendTransfer(method, { url, headers, signal }, upload) {
    signal.throwIfAborted();
    const path = url.slice(BASE_URL.length);
    const request = { method, path, authorization: headers.Authorization, upload };
    return limitRequest(transport.sendRequest(request), signal);
  }

  return {
    apiConfig: { baseURL: BASE_URL, adapter: adaptAxiosRequest },
    openSocket: () => transport.openSocket(),
    photoTransfer: {
      async uploadFile({ path, fields, ...request }) {
        const upload = { ...fields, bytes: await photoStorage.readBytes(path) };
        const { status, body } = await sendTransfer("POST", request, upload);
        return { status, text: JSON.stringify(body) };
      },
      async downloadFile(request) {
        const { status, body } = await sendTransfer("GET", request);
        if (status !== 200) {
          return { status };
        }
        const uri = `file:///cache/downloads/${randomUUID()}.jpg`;
        photoStorage.temporaryFiles.set(uri, body);
        return { status, uri };
      }
    }
  };
}
