import { countStamps, selectStamps } from "./stampQueries";

/** Returns { stampCount, wallCount, scrapbookCount, newestStamps }, with `limit` newest stamps. */
export async function getDiaryOverview(reader, limit) {
  const counts = await reader.getRow(
    `SELECT (SELECT COUNT(*) FROM walls WHERE deleted_at IS NULL) AS wallCount,
       (SELECT COUNT(*) FROM scrapbooks WHERE deleted_at IS NULL) AS scrapbookCount`
  );
  const newestStamps = await selectStamps(
    reader,
    `WHERE stamps.deleted_at IS NULL
     ORDER BY stamps.day_date DESC, stamps.captured_at DESC, stamps.id DESC LIMIT ?`,
    [limit]
  );
  return { ...counts, stampCount: await countStamps(reader), newestStamps };
}

/** Returns { id, dayDate, deletedAt, photoLocalUri } for each stamp not purged, oldest first. */
export function listStampPhotos(reader) {
  return reader.listRows(
    `SELECT id, day_date AS dayDate, deleted_at AS deletedAt, photo_local_uri AS photoLocalUri
     FROM stamps WHERE day_date IS NOT NULL ORDER BY day_date, captured_at, id`
  );
}
