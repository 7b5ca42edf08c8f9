// `seq` is counted per query, so it is correct after any deletion, date change or sync. An album
// that is deleted or not yet synced reads as no album.
const SELECT_STAMPS = `
  SELECT
    stamps.id,
    stamps.day_date AS dayDate,
    stamps.captured_at AS capturedAt,
    stamps.caption,
    stamps.postmark_city AS postmarkCity,
    stamps.photo_local_uri AS photoLocalUri,
    stamps.thumbnail_local_uri AS thumbnailLocalUri,
    stamps.photo_remote_key AS photoRemoteKey,
    stamps.deleted_at AS deletedAt,
    albums.id AS albumId,
    albums.name AS albumName,
    (
      SELECT COUNT(*) FROM stamps AS earlier
      WHERE earlier.deleted_at IS NULL
        AND earlier.month = stamps.month
        AND (earlier.captured_at, earlier.id) <= (stamps.captured_at, stamps.id)
    ) AS seq
  FROM stamps
  LEFT JOIN albums ON albums.id = stamps.album_id AND albums.deleted_at IS NULL`;

/** Returns stamps in the shape that screens display. `clauses` is the SQL from WHERE onward. */
export function selectStamps(reader, clauses, parameters) {
  return reader.listRows(`${SELECT_STAMPS} ${clauses}`, parameters);
}

/** Returns the live stamps among `stampIds`, oldest first. */
export function listStampsByIds(reader, stampIds) {
  return selectStamps(
    reader,
    `WHERE stamps.id IN (SELECT value FROM json_each(?)) AND stamps.deleted_at IS NULL
     ORDER BY stamps.day_date, stamps.captured_at, stamps.id`,
    [JSON.stringify(stampIds)]
  );
}

export async function getStamp(reader, stampId) {
  const [stamp] = await listStampsByIds(reader, [stampId]);
  return stamp ?? null;
}

/** Returns the live stamps from `firstDayDate` to `lastDayDate` inclusive, oldest first. */
export function listStampsByDays(reader, firstDayDate, lastDayDate) {
  return selectStamps(
    reader,
    `WHERE stamps.deleted_at IS NULL AND stamps.day_date BETWEEN ? AND ?
     ORDER BY stamps.day_date, stamps.captured_at, stamps.id`,
    [firstDayDate, lastDayDate]
  );
}

function buildAlbumFilter(albumId) {
  return albumId === null
    ? { condition: "", parameters: [] }
    : { condition: "AND album_id = ?", parameters: [albumId] };
}

/** Returns the live stamps of `month` in `seq` order. `albumId` null means every album. */
export function listStampsByMonth(reader, month, albumId = null) {
  const { condition, parameters } = buildAlbumFilter(albumId);
  return selectStamps(
    reader,
    `WHERE stamps.deleted_at IS NULL AND stamps.month = ? ${condition}
     ORDER BY stamps.captured_at, stamps.id`,
    [month, ...parameters]
  );
}

/** Returns { month, stampCount } for each month that has stamps, newest first. */
export function listMonthCounts(reader, albumId = null) {
  const { condition, parameters } = buildAlbumFilter(albumId);
  return reader.listRows(
    `SELECT month, SUM(stamp_count) AS stampCount FROM stamps_per_month
     WHERE stamp_count > 0 ${condition}
     GROUP BY month ORDER BY month DESC`,
    parameters
  );
}

const IS_RECENTLY_DELETED = "stamps.deleted_at IS NOT NULL AND stamps.day_date IS NOT NULL";

export function listRecentlyDeletedStamps(reader) {
  return selectStamps(
    reader,
    `WHERE ${IS_RECENTLY_DELETED}
     ORDER BY stamps.deleted_at DESC, stamps.id`
  );
}

export async function countStamps(reader) {
  const { stampCount } = await reader.getRow(
    "SELECT IFNULL(SUM(stamp_count), 0) AS stampCount FROM stamps_per_month"
  );
  return stampCount;
}

export async function countRecentlyDeletedStamps(reader) {
  const { stampCount } = await reader.getRow(
    `SELECT COUNT(*) AS stampCount FROM stamps WHERE ${IS_RECENTLY_DELETED}`
  );
  return stampCount;
}

/** Returns the last `limit` stamps of an album, newest first. */
export function listLatestAlbumStamps(reader, albumId, limit) {
  return selectStamps(
    reader,
    `WHERE stamps.deleted_at IS NULL AND stamps.album_id = ?
     ORDER BY stamps.month DESC, stamps.captured_at DESC, stamps.id DESC LIMIT ?`,
    [albumId, limit]
  );
}

/** Returns the latest dayDate that has a stamp, or null in an empty diary. */
export async function getLastDayDate(reader) {
  const { dayDate } = await reader.getRow(
    "SELECT MAX(day_date) AS dayDate FROM stamps WHERE deleted_at IS NULL"
  );
  return dayDate;
}
