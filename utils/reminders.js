import { addDaysToDayDate, convertLocalTimeToInstant, getCurrentDayDate } from "./dates";
import { padToTwoDigits } from "./numbers";

// iOS keeps at most 64 scheduled notifications. After this many days without a visit they stop.
const SCHEDULED_DAY_COUNT = 30;

export const DEFAULT_REMINDER = { isEnabled: false, hour: 20, minute: 0 };

/** The same for everyone, so that a lock screen reveals nothing of the diary. */
export const REMINDER_TEXT = {
  title: "A stamp for today?",
  body: "One photo is all it takes."
};

/** Returns the reminder's local time on `dayDate` as "YYYY-MM-DDTHH:mm". */
export function getReminderLocalTime(reminder, dayDate) {
  return `${dayDate}T${formatReminderTime(reminder, true)}`;
}

/** Returns { localTime, time, title, body } for each coming day not in `stampedDayDates`. */
export function planReminders(reminder, stampedDayDates, clock) {
  const today = getCurrentDayDate(clock);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDaysToDayDate(today, index))
    .filter((dayDate) => !stampedDayDates.includes(dayDate))
    .map((dayDate) => getReminderLocalTime(reminder, dayDate))
    .map((localTime) => ({
      localTime,
      time: convertLocalTimeToInstant(localTime),
      ...REMINDER_TEXT
    }))
    .filter(({ time }) => time > clock.now());
}

export function formatReminderTime({ hour, minute }, uses24HourClock) {
  const minutes = padToTwoDigits(minute);
  return uses24HourClock
    ? `${padToTwoDigits(hour)}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? "AM" : "PM"}`;
}
