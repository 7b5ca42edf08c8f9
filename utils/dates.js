// A dayDate is a calendar date as "YYYY-MM-DD" and a month is "YYYY-MM". Neither has a time zone.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the device's local date at `instant` (a Date or epoch milliseconds). */
export function toDayDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/**
 * Returns today's dayDate in the device's current time zone. Hermes keeps the UTC offset that it read
 * at launch for Date's local getters, but its locale formatting asks the system on each call.
 */
export function getCurrentDayDate(clock) {
  const options = { year: "numeric", month: "2-digit", day: "2-digit" };
  const [month, day, year] = new Date(clock.now()).toLocaleDateString("en-US", options).split("/");
  return `${year}-${month}-${day}`;
}

/** Returns the start of `dayDate` in local time; `new Date(dayDate)` would parse it as UTC. */
export function parseDayDate(dayDate) {
  return parseISO(dayDate);
}

export function addDaysToDayDate(dayDate, dayCount) {
  return toDayDate(addDays(parseDayDate(dayDate), dayCount));
}

export function getMonthOfDayDate(dayDate) {
  return dayDate.slice(0, 7);
}

/** `pattern` is a date-fns format string. */
export function formatDayDate(dayDate, pattern = "d MMMM yyyy") {
  return format(parseDayDate(dayDate), pattern);
}

export function formatMonth(month, pattern = "MMMM yyyy") {
  return formatDayDate(`${month}-01`, pattern);
}
