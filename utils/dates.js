// A dayDate is a calendar date as "YYYY-MM-DD" and a month is "YYYY-MM". Neither has a time zone.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const LOCAL_TIME_FORMAT = {
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23"
};

/** Returns the device's local date at `instant` (a Date or epoch milliseconds). */
export function toDayDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/**
 * Returns the device's local time at `instant` as "YYYY-MM-DDTHH:mm". Hermes keeps the UTC offset
 * that it read at launch for Date's local getters, but its locale formatting asks the system on each
 * call, so this follows a time zone change.
 */
function formatLocalTime(instant) {
  const text = new Date(instant).toLocaleString("en-GB", LOCAL_TIME_FORMAT);
  const [day, month, year, hour, minute] = text.match(/\d+/g);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** Returns today's dayDate in the device's current time zone. */
export function getCurrentDayDate(clock) {
  return formatLocalTime(clock.now()).slice(0, 10);
}

/** Returns the epoch milliseconds at which the device's current time zone reads `localTime`. */
export function convertLocalTimeToInstant(localTime) {
  const getOffsetMs = (instant) => Date.parse(`${formatLocalTime(instant)}Z`) - instant;
  const utcInstant = Date.parse(`${localTime}Z`);
  // The first estimate can fall on the other side of a daylight-saving change.
  return utcInstant - getOffsetMs(utcInstant - getOffsetMs(utcInstant));
}

/** Returns the start of `dayDate` in local time; `new Date(dayDate)` would parse it as UTC. */
export function parseDayDate(dayDate) {
  return parseISO(dayDate);
}

export function addDaysToDayDate(dayDate, dayCount) {
  return toDayDate(addDays(parseDayDate(dayDate), dayCount));
}

/** `date` is a dayDate or a month. */
export function getYearOfDate(date) {
  return Number(date.slice(0, 4));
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
