import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getYearOfDate, parseDayDate } from "./dates";
import { padToTwoDigits } from "./numbers";

export const DAYS_PER_WEEK = 7;

const MONTHS_PER_YEAR = 12;
const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];
const LAST_EARLY_DAY = 14;
const MIN_LISTED_YEAR_COUNT = 6;

export function listMonthsOfYear(year) {
  return Array.from(
    { length: MONTHS_PER_YEAR },
    (_, index) => `${year}-${padToTwoDigits(index + 1)}`
  );
}

/** `weekStartIndex` is 0 for Sunday to 6 for Saturday. */
export function listWeekdayInitials(weekStartIndex) {
  return [...WEEKDAY_INITIALS.slice(weekStartIndex), ...WEEKDAY_INITIALS.slice(0, weekStartIndex)];
}

/** Returns the weeks of `month`, each as seven dayDates with null for a day outside the month. */
export function buildMonthWeeks(month, weekStartIndex) {
  const firstDay = parseDayDate(`${month}-01`);
  const dayCount = getDaysInMonth(firstDay);
  const leadingCount = (firstDay.getDay() - weekStartIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${padToTwoDigits(day)}` : null;
    })
  );
}

/**
 * Returns the index of the month at the top of the list when `year` opens. Early in a month its
 * sheet is mostly empty, so a window with room for both shows the previous month above it.
 */
export function getInitialMonthIndex({ year, today, canFitTwoMonths }) {
  if (year !== getYearOfDate(today)) {
    return 0;
  }
  const date = parseDayDate(today);
  const includesPreviousMonth = canFitTwoMonths && date.getDate() <= LAST_EARLY_DAY;
  return Math.max(0, date.getMonth() - (includesPreviousMonth ? 1 : 0));
}

/** Returns { year, stampCount } from `lastYear` back to the first year with a stamp, or further. */
export function listYearCounts(monthCounts, { selectedYear, lastYear }) {
  const stampCounts = new Map();
  for (const { month, stampCount } of monthCounts) {
    const year = getYearOfDate(month);
    stampCounts.set(year, (stampCounts.get(year) ?? 0) + stampCount);
  }
  const firstYear = Math.min(selectedYear, ...stampCounts.keys());
  const yearCount = Math.max(MIN_LISTED_YEAR_COUNT, lastYear - firstYear + 1);
  return Array.from({ length: yearCount }, (_, index) => ({
    year: lastYear - index,
    stampCount: stampCounts.get(lastYear - index) ?? 0
  }));
}
