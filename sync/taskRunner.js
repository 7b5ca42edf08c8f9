import { calculateRetryDelay } from "./retryDelay";

/**
 * Runs `task({ isRetry })` on request, never twice at once, and retries it with backoff when it
 * rejects. Requests that arrive during a run cause one further run. `onChange` reports each start
 * and end. Nothing starts while `canRun()` is false or after `signal` has aborted.
 */
export function createTaskRunner({ task, canRun, signal, onChange }) {
  let activeRun = null;
  let isRequested = false;
  let isRetryRequested = false;
  let error = null;
  let failureCount = 0;
  let retryTimer = null;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function requestRetry() {
    cancelRetry();
    isRetryRequested = true;
    requestRun();
  }

  async function runOnce() {
    const isRetry = isRetryRequested;
    isRequested = false;
    isRetryRequested = false;
    try {
      await task({ isRetry });
      error = null;
      failureCount = 0;
      cancelRetry();
    } catch (taskError) {
      error = taskError;
      // A failed run between two retries neither postpones the next one nor lengthens the delay.
      if (retryTimer === null && !signal.aborted) {
        failureCount += 1;
        retryTimer = setTimeout(requestRetry, calculateRetryDelay(failureCount, Math.random()));
      }
    }
  }

  const shouldRun = () => isRequested && !signal.aborted && canRun();

  async function runWhileRequested() {
    while (shouldRun()) {
      await runOnce();
    }
    activeRun = null;
    onChange();
  }

  function requestRun() {
    isRequested = true;
    if (activeRun === null && shouldRun()) {
      // Deferred, so that `activeRun` is set before the task can request another run.
      activeRun = Promise.resolve().then(runWhileRequested);
      onChange();
    }
  }

  return {
    requestRun,
    cancelRetry,
    /** Runs now, and starts the backoff again from its shortest delay. */
    restart() {
      failureCount = 0;
      requestRetry();
    },
    /** Returns the promise of the run in progress, or null. It never rejects. */
    getActiveRun: () => activeRun,
    getError: () => error
  };
}
