import { isCancel } from "axios";

/** The server was not reached. This is a normal state, not a failure. */
export function isOfflineError(error) {
  return error.code === "network_error";
}

/** Whether `error` sets rows to "failed". Being offline or signed out leaves them pending. */
export function isFailure(error) {
  return !isOfflineError(error) && !isCancel(error) && error.status !== 401;
}

/** Whether `error` concerns one request only, so that the next one can still succeed. */
export function isRequestRefused(error) {
  return error.status >= 400 && error.status < 500 && ![401, 403, 408, 429].includes(error.status);
}
