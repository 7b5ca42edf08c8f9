import { calculateRetryDelay } from "./retryDelay";

test("starts at 5 seconds and doubles", () => {
  expect([1, 2, 3].map((count) => calculateRetryDelay(count, 0))).toEqual([5000, 10_000, 20_000]);
});

test("adds up to a fifth as jitter", () => {
  expect(calculateRetryDelay(1, 1)).toBe(6000);
});

test.each([9, 5000])("stays jittered and within 10 minutes after %i failures", (failureCount) => {
  expect(calculateRetryDelay(failureCount, 0)).toBe(500_000);
  expect(calculateRetryDelay(failureCount, 1)).toBe(600_000);
});
