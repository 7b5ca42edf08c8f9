import { millisecondsInDay } from "date-fns/constants";
import { formatRemainingDays } from "./recentlyDeleted";

test.each([
  [0, "30 days left"],
  [28.5, "2 days left"],
  [29, "Last day"],
  [45, "Last day"],
  [-365, "30 days left"]
])("%d days after the deletion reads %j", (elapsedDayCount, expectedText) => {
  expect(formatRemainingDays(0, elapsedDayCount * millisecondsInDay)).toBe(expectedText);
});
