import { set } from "date-fns/set";
import { addDaysToDayDate, parseDayDate, toDayDate } from "./dates";

// iOS keeps at most 64 scheduled notifications. After this many days without a visit they stop.
const SCHEDULED_DAY_COUNT = 30;

export const DEFAULT_REMINDER = { isEnabled: false, hour: 20, minute: 0 };

/** The same for everyone, so that a lock screen reveals nothing of the diary. */
export const REMINDER_TEXT = {
  title: "A stamp for today?",
  body: "One photo is all it takes."
};

export function getReminderTime({ hour, minute }, dayDate) {
  return set(parseDayDate(dayDate), { hours: hour, minutes: minute });
}

/** Returns { time, title, body } for each coming day that is not in `stampedDayDates`. */
export function planReminders(reminder, stampedDayDates, now) {
  if (!reminder.isEnabled) {
    return [];
  }
  const today = toDayDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDaysToDayDate(today, index))
    .filter((dayDate) => !stampedDayDates.includes(dayDate))
    .map((dayDate) => ({ time: getReminderTime(reminder, dayDate).getTime(), ...REMINDER_TEXT }))
    .filter(({ time }) => time > now);
}

export function formatReminderTime({ hour, minute }, uses24HourClock) {
  const minutes = String(minute).padStart(2, "0");
  return uses24HourClock
    ? `${String(hour).padStart(2, "0")}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? "AM" : "PM"}`;
}
