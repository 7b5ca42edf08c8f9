// `uncommitted_photos` lists each new stamp from before its files are written until its row commits.
// A file without a row proves nothing by itself: the database may have been lost or restored.

export function markPhotoUncommitted(transaction, stampId) {
  return transaction.execute("INSERT INTO uncommitted_photos (stamp_id) VALUES (?)", [stampId]);
}

export function unmarkPhotoUncommitted(transaction, stampId) {
  return transaction.execute("DELETE FROM uncommitted_photos WHERE stamp_id = ?", [stampId]);
}

/** Returns { stampId, hasRow } for each save that failed, was interrupted or is in progress. */
export function listUncommittedPhotos(reader) {
  return reader.listRows(
    `SELECT stamp_id AS stampId, EXISTS (SELECT 1 FROM stamps WHERE id = stamp_id) AS hasRow
     FROM uncommitted_photos`
  );
}
