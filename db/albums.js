import { deleteRecords, listLiveRecords, saveRecord, updateRecords } from "./localWrites";
import { upsertRecords } from "./recordRows";

/** Returns { id, name, stampCount } for each album, oldest first. */
export function listAlbums(reader) {
  return reader.listRows(
    `SELECT id, name,
       (SELECT IFNULL(SUM(stamp_count), 0) FROM stamps_per_month WHERE album_id = albums.id)
         AS stampCount
     FROM albums WHERE deleted_at IS NULL ORDER BY created_at, id`
  );
}

/** Returns { id, name }, or null if the album does not exist or is deleted. */
export function getAlbum(reader, albumId) {
  return reader.getRow("SELECT id, name FROM albums WHERE id = ? AND deleted_at IS NULL", [
    albumId
  ]);
}

export async function createAlbum(database, name) {
  const id = database.createId();
  await database.write((transaction) => {
    const createdAt = new Date(transaction.now).toISOString();
    return saveRecord(transaction, "album", id, { name, createdAt });
  });
  return id;
}

export function renameAlbum(database, albumId, name) {
  return database.write((transaction) => updateRecords(transaction, "album", [albumId], { name }));
}

/** Deletes the album and keeps its stamps. */
export function deleteAlbum(database, albumId) {
  return database.write(async (transaction) => {
    await deleteRecords(transaction, "album", "id", [albumId]);
    const stamps = await listLiveRecords(transaction, "stamp", "album_id", [albumId]);
    // Advance by only 1 ms, so that this cascade loses to any edit made on another device.
    const detachedStamps = stamps.map((stamp) => ({
      ...stamp,
      updatedAt: stamp.updatedAt + 1,
      data: { ...stamp.data, albumId: null }
    }));
    await upsertRecords(transaction, "stamp", detachedStamps, "pending");
  });
}
