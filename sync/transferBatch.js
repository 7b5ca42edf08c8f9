import { isFailure, isRequestRefused } from "./errors";

const MAX_CONCURRENT_TRANSFERS = 4;

/**
 * Calls `transferItem` for each of `items`, a few at a time, and starts no more after an error that
 * would repeat for every item. Returns { successes, failures, blockingError }, where a success is
 * the item with its `result` and a failure is the item with its `error`.
 */
export async function transferBatch(items, transferItem, signal) {
  const queue = [...items];
  const outcome = { successes: [], failures: [], blockingError: null };

  async function drainQueue() {
    while (queue.length > 0 && outcome.blockingError === null && !signal.aborted) {
      const item = queue.shift();
      try {
        outcome.successes.push({ ...item, result: await transferItem(item) });
      } catch (error) {
        if (isFailure(error)) {
          outcome.failures.push({ ...item, error });
        }
        if (!isRequestRefused(error)) {
          outcome.blockingError = error;
        }
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFERS }, drainQueue));
  return outcome;
}

/** Holds back failed transfers until the next retry, so that they do not block the others. */
export function createFailureList() {
  const errorsById = new Map();
  return {
    listIds: () => [...errorsById.keys()],
    clear: () => errorsById.clear(),

    /** Adds the failures of a `transferBatch` outcome, then throws its blocking error. */
    recordOutcome({ failures, blockingError }) {
      failures.forEach(({ id, error }) => errorsById.set(id, error));
      if (blockingError) {
        throw blockingError;
      }
    },

    throwFirstError() {
      const [error] = errorsById.values();
      if (error) {
        throw error;
      }
    }
  };
}
