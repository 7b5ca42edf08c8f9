import { formatTimeAgo } from "./onThisDay";

test.each([
  ["2026-12-14", "2027-01-14", "A month ago"],
  ["2026-03-14", "2027-03-14", "A year ago"],
  ["2024-02-29", "2027-02-28", "3 years ago"]
])("formatTimeAgo describes %s on %s as %s", (dayDate, today, expected) => {
  expect(formatTimeAgo(dayDate, today)).toBe(expected);
});
