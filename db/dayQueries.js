import { listAnniversaryDays, listMonthAgoDays } from "../utils/onThisDay";
import { selectStamps } from "./stampQueries";

const MAX_EARLIER_STAMP_COUNT = 24;

export async function countStampsByDay(reader, dayDate) {
  const { stampCount } = await reader.getRow(
    "SELECT COUNT(*) AS stampCount FROM stamps WHERE deleted_at IS NULL AND day_date = ?",
    [dayDate]
  );
  return stampCount;
}

/** Returns each dayDate from `firstDayDate` onward that has a live stamp. */
export async function listStampedDayDates(reader, firstDayDate) {
  const rows = await reader.listRows(
    "SELECT DISTINCT day_date FROM stamps WHERE deleted_at IS NULL AND day_date >= ?",
    [firstDayDate]
  );
  return rows.map((row) => row.day_date);
}

/**
 * Returns stamps from the date of `today` in earlier years, newest first, or from a month ago while
 * the diary is younger than a year. Every lookup uses the day index.
 */
export async function listOnThisDayStamps(reader, today) {
  const { firstDayDate } = await reader.getRow(
    "SELECT MIN(day_date) AS firstDayDate FROM stamps WHERE deleted_at IS NULL"
  );
  const anniversaryDays = listAnniversaryDays(today, firstDayDate ?? today);
  const dayDates = anniversaryDays.length > 0 ? anniversaryDays : listMonthAgoDays(today);
  return selectStamps(
    reader,
    `WHERE stamps.deleted_at IS NULL AND stamps.day_date IN (SELECT value FROM json_each(?))
     ORDER BY stamps.day_date DESC, stamps.captured_at, stamps.id LIMIT ?`,
    [JSON.stringify(dayDates), MAX_EARLIER_STAMP_COUNT]
  );
}
