const DEFAULT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Polls `checkCondition` on real timers, for the effects of another process. */
export async function waitUntil(checkCondition, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is still false after ${timeoutMs} ms: ${checkCondition}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
