const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 600_000;
const JITTER_RATIO = 0.2;

/** Doubles from 5 s to at most 10 min. `randomFraction`, from 0 to 1, adds up to a fifth. */
export function calculateRetryDelay(failureCount, randomFraction) {
  const delayMs = MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  // The cap leaves room for the jitter, so that devices stay spread out during a long outage.
  const cappedDelayMs = Math.min(delayMs, MAX_RETRY_DELAY_MS / (1 + JITTER_RATIO));
  return Math.floor(cappedDelayMs * (1 + JITTER_RATIO * randomFraction));
}
