import { isLeapYear } from "date-fns/isLeapYear";
import { subMonths } from "date-fns/subMonths";
import { getYearOfDate, parseDayDate, toDayDate } from "./dates";
import { formatCount } from "./text";

/**
 * Returns the date of `today` in each earlier year, back to `firstDayDate`. In a common year,
 * 28 February also stands for 29 February.
 */
export function listAnniversaryDays(today, firstDayDate) {
  const monthDay = today.slice(5);
  const includesLeapDay = monthDay === "02-28" && !isLeapYear(parseDayDate(today));
  const monthDays = includesLeapDay ? ["02-29", monthDay] : [monthDay];
  const dayDates = [];
  for (let year = getYearOfDate(today) - 1; year >= getYearOfDate(firstDayDate); year -= 1) {
    dayDates.push(...monthDays.map((value) => `${year}-${value}`));
  }
  return dayDates.filter((dayDate) => dayDate >= firstDayDate);
}

/** Returns the same day of the previous month, or no day if that month is too short. */
export function listMonthAgoDays(today) {
  const dayDate = toDayDate(subMonths(parseDayDate(today), 1));
  return dayDate.slice(8) === today.slice(8) ? [dayDate] : [];
}

/** Returns "A month ago", "A year ago" or "3 years ago" for a day from the two lists above. */
export function formatTimeAgo(dayDate, today) {
  if (dayDate.slice(5, 7) !== today.slice(5, 7)) {
    return "A month ago";
  }
  const yearCount = getYearOfDate(today) - getYearOfDate(dayDate);
  return yearCount === 1 ? "A year ago" : `${formatCount(yearCount, "year")} ago`;
}
