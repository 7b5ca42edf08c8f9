import { buildPhotoPaths } from "../utils/photoPaths";
import { calculateUpdatedAt, deleteRecords, saveRecord, updateRecords } from "./localWrites";
import { listRecordsByColumn, upsertRecords } from "./recordRows";
import { markPhotoUncommitted, unmarkPhotoUncommitted } from "./uncommittedPhotos";

/**
 * Writes the photo and thumbnail files through `storeFiles(paths)`, then commits the row, so that
 * a stamp never refers to a missing file. Returns the stamp's id. The files are written inside the
 * write queue, so that `eraseUncommittedPhotos` cannot run between them and the row.
 */
export async function createStamp(database, fields, storeFiles) {
  const id = database.createId();
  const paths = buildPhotoPaths(database.userId, id);
  await database.write((transaction) => markPhotoUncommitted(transaction, id));
  await database.write(async (transaction) => {
    await storeFiles(paths);
    const capturedAt = new Date(transaction.now).toISOString();
    await saveRecord(transaction, "stamp", id, { capturedAt, ...fields });
    await transaction.execute(
      "UPDATE stamps SET photo_local_uri = ?, thumbnail_local_uri = ? WHERE id = ?",
      [paths.photoLocalUri, paths.thumbnailLocalUri, id]
    );
    await unmarkPhotoUncommitted(transaction, id);
  });
  return id;
}

export function updateStamps(database, stampIds, changes) {
  return database.write((transaction) => updateRecords(transaction, "stamp", stampIds, changes));
}

async function deletePlacements(transaction, stampIds) {
  await deleteRecords(transaction, "wallItem", "stamp_id", stampIds);
  await deleteRecords(transaction, "pageElement", "stamp_id", stampIds);
}

/** Moves the stamps to Recently deleted and removes them from every wall and page. */
export function deleteStamps(database, stampIds) {
  return database.write(async (transaction) => {
    await deleteRecords(transaction, "stamp", "id", stampIds);
    await deletePlacements(transaction, stampIds);
  });
}

async function changeRecentlyDeleted(transaction, stampIds, changes) {
  const records = await listRecordsByColumn(transaction, "stamp", "id", stampIds);
  const changedRecords = records
    .filter((record) => record.deletedAt !== null && record.data !== null)
    .map((record) => ({
      ...record,
      ...changes,
      updatedAt: calculateUpdatedAt(transaction, record)
    }));
  await upsertRecords(transaction, "stamp", changedRecords, "pending");
  return changedRecords.map((record) => record.id);
}

/** Restores stamps from Recently deleted, without their wall and page placements. */
export function restoreStamps(database, stampIds) {
  return database.write(async (transaction) => {
    const restoredIds = await changeRecentlyDeleted(transaction, stampIds, { deletedAt: null });
    // Another device may have placed the stamp before it learned of the deletion.
    await deletePlacements(transaction, restoredIds);
  });
}

/** Permanently deletes stamps in Recently deleted. The sync worker then erases their files. */
export function purgeStamps(database, stampIds) {
  return database.write((transaction) =>
    changeRecentlyDeleted(transaction, stampIds, { data: null })
  );
}
