// Photos bypass axios, so the timeout, the status check and the 401 handling are repeated here.
import { ApiError, createResponseError } from "./client";

const TRANSFER_TIMEOUT_MS = 120_000;

function parseErrorBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy answers in HTML, and a failed download has no body.
    return null;
  }
}

async function runTransfer({ apiClient, signal }, path, startTransfer) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  const timer = setTimeout(abortTransfer, TRANSFER_TIMEOUT_MS);
  signal.addEventListener("abort", abortTransfer);
  if (signal.aborted) {
    abortTransfer();
  }
  let response;
  try {
    response = await startTransfer({
      url: apiClient.baseUrl + path,
      headers: { Authorization: `Bearer ${apiClient.getToken()}` },
      signal: controller.signal
    });
  } catch ({ code, message }) {
    if (code === "storage_full") {
      throw new ApiError({ code, message });
    }
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw new ApiError({ code: isTimeout ? "timeout" : "network_error", message });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortTransfer);
  }
  if (response.status === 401) {
    apiClient.onUnauthorized();
  }
  if (response.status >= 300) {
    throw createResponseError(response.status, parseErrorBody(response.text));
  }
  return response;
}

/** `context` is { apiClient, photoTransfer, signal }. Rejects with an ApiError. */
export async function postPhoto(context, stampId, path) {
  await runTransfer(context, "/media", (request) =>
    context.photoTransfer.uploadFile({ ...request, path, fields: { stampId } })
  );
}

/** Resolves to the URI of a temporary file. `variant` is "photo" or "thumbnail". */
export async function fetchPhoto(context, photoRemoteKey, variant) {
  const path = `/media/${photoRemoteKey}${variant === "thumbnail" ? "/thumbnail" : ""}`;
  const { uri } = await runTransfer(context, path, context.photoTransfer.downloadFile);
  return uri;
}
