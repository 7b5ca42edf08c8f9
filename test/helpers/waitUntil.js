const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Polls `checkCondition` on real timers, for the effects of another process. */
export async function waitUntil(checkCondition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is still false after ${TIMEOUT_MS} ms: ${checkCondition}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
