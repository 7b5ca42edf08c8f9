/** Returns each dayDate from `firstDayDate` onward that has a live stamp. */
export async function listStampedDayDates(reader, firstDayDate) {
  const rows = await reader.listRows(
    "SELECT DISTINCT day_date FROM stamps WHERE deleted_at IS NULL AND day_date >= ?",
    [firstDayDate]
  );
  return rows.map((row) => row.day_date);
}
