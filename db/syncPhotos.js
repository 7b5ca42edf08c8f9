// The photo work that is outstanding. Each condition repeats the WHERE clause of a partial index.
export const NEEDS_UPLOAD =
  "photo_remote_key IS NULL AND photo_local_uri IS NOT NULL AND day_date IS NOT NULL";
const NEEDS_ERASING = "day_date IS NULL AND erased_updated_at IS NOT updated_at";
const ID_LIST = "(SELECT value FROM json_each(?))";
const NEWEST_FIRST = "ORDER BY day_date DESC, captured_at DESC";

const URI_COLUMNS = { photo: "photo_local_uri", thumbnail: "thumbnail_local_uri" };

export function buildDownloadCondition(variant) {
  return `photo_remote_key IS NOT NULL AND ${URI_COLUMNS[variant]} IS NULL AND day_date IS NOT NULL`;
}

/** Returns { id, updatedAt, photoLocalUri } for stamps that the server holds without their photo. */
export function listUploads(reader, excludedIds, limit) {
  return reader.listRows(
    `SELECT id, updated_at AS updatedAt, photo_local_uri AS photoLocalUri FROM stamps
     WHERE ${NEEDS_UPLOAD} AND stored_updated_at IS NOT NULL AND id NOT IN ${ID_LIST}
     ${NEWEST_FIRST} LIMIT ?`,
    [JSON.stringify(excludedIds), limit]
  );
}

/** Returns { id, photoRemoteKey } for stamps that lack `variant`, "photo" or "thumbnail". */
export function listDownloads(reader, variant, excludedIds, limit) {
  return reader.listRows(
    `SELECT id, photo_remote_key AS photoRemoteKey FROM stamps
     WHERE ${buildDownloadCondition(variant)} AND id NOT IN ${ID_LIST}
     ${NEWEST_FIRST} LIMIT ?`,
    [JSON.stringify(excludedIds), limit]
  );
}

/** Returns the photo columns of the stamps among `stampIds` that are not purged. */
export function listStampFiles(reader, stampIds) {
  return reader.listRows(
    `SELECT id, photo_remote_key AS photoRemoteKey, photo_local_uri AS photoLocalUri,
       thumbnail_local_uri AS thumbnailLocalUri
     FROM stamps WHERE id IN ${ID_LIST} AND day_date IS NOT NULL`,
    [JSON.stringify(stampIds)]
  );
}

/** `pathsById` maps a stamp's id to the path of its `variant` file, or to null if it has none. */
export function setFilePaths(transaction, variant, pathsById) {
  return transaction.execute(
    `UPDATE stamps SET ${URI_COLUMNS[variant]} = paths.value
     FROM json_each(?) AS paths WHERE stamps.id = paths.key`,
    [JSON.stringify(pathsById)]
  );
}

/** Sets `sync_state` of the stamps among `stampIds` whose current version the server holds. */
export function recomputeStampSyncStates(transaction, stampIds) {
  return transaction.execute(
    `UPDATE stamps SET sync_state = IIF(${NEEDS_UPLOAD}, 'pending', 'synced')
     WHERE id IN ${ID_LIST} AND stored_updated_at = updated_at`,
    [JSON.stringify(stampIds)]
  );
}

/** Returns the ids of the stamps whose photo is known neither on the server nor on this device. */
export async function listStampIdsWithoutCopy(reader) {
  const rows = await reader.listRows(
    `SELECT id FROM stamps
     WHERE photo_remote_key IS NULL AND photo_local_uri IS NULL AND day_date IS NOT NULL`
  );
  return rows.map(({ id }) => id);
}

export async function listStampIdsToErase(reader, limit) {
  const rows = await reader.listRows(`SELECT id FROM stamps WHERE ${NEEDS_ERASING} LIMIT ?`, [
    limit
  ]);
  return rows.map(({ id }) => id);
}

export function markFilesErased(transaction, stampIds) {
  return transaction.execute(
    `UPDATE stamps
     SET photo_local_uri = NULL, thumbnail_local_uri = NULL, erased_updated_at = updated_at
     WHERE id IN ${ID_LIST}`,
    [JSON.stringify(stampIds)]
  );
}
