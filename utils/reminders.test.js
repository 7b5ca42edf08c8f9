import { createTestClock } from "../test/services/deviceState";
import { formatReminderTime, planReminders } from "./reminders";

const REMINDER = { isEnabled: true, hour: 20, minute: 0 };

function planInstants(now, stampedDayDates = []) {
  const reminders = planReminders(REMINDER, stampedDayDates, createTestClock(now));
  return reminders.map(({ time }) => new Date(time).toISOString());
}

test("starts today when the time is still ahead", () => {
  expect(planInstants("2027-03-14T19:59:00Z")[0]).toBe("2027-03-14T20:00:00.000Z");
});

test("starts tomorrow when the time has passed", () => {
  expect(planInstants("2027-03-14T20:00:00Z")[0]).toBe("2027-03-15T20:00:00.000Z");
});

test("skips a day that has a stamp", () => {
  expect(planInstants("2027-03-14T10:00:00Z", ["2027-03-14"])[0]).toBe("2027-03-15T20:00:00.000Z");
});

test("keeps the local time across a daylight-saving change", () => {
  expect(planInstants("2027-03-27T10:00:00Z").slice(0, 2)).toEqual([
    "2027-03-27T20:00:00.000Z",
    "2027-03-28T19:00:00.000Z"
  ]);
});

test("stays within the 64 notifications that iOS keeps", () => {
  expect(planInstants("2027-03-14T10:00:00Z").length).toBeLessThanOrEqual(64);
});

test.each([
  [{ hour: 8, minute: 5 }, true, "08:05"],
  [{ hour: 0, minute: 0 }, false, "12:00 AM"],
  [{ hour: 12, minute: 30 }, false, "12:30 PM"],
  [{ hour: 20, minute: 0 }, false, "8:00 PM"]
])("formats %o with uses24HourClock %s as %s", (time, uses24HourClock, expectedLabel) => {
  expect(formatReminderTime(time, uses24HourClock)).toBe(expectedLabel);
});
