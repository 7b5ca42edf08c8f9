// An earlier diary belongs to a user id that the signed-in address no longer has, because the
// account was deleted on another device or the server was rebuilt.
import { buildPhotoPaths } from "../utils/photoPaths";
import { openDatabase } from "./database";
import { eraseMarkedDiaries, markDiaryForErasure } from "./localDiaries";
import { listDiaryRecords, mergeRecords } from "./mergeRecords";
import { listRecordsByColumn } from "./recordRows";

async function readDiary(services, userId) {
  const database = await openDatabase(services, userId);
  try {
    const rows = await database.listRows(
      `SELECT id, photo_local_uri AS photoLocalUri, thumbnail_local_uri AS thumbnailLocalUri
       FROM stamps`
    );
    const pathsByStampId = new Map(rows.map(({ id, ...paths }) => [id, paths]));
    return { records: await listDiaryRecords(database), pathsByStampId };
  } finally {
    await database.close();
  }
}

/** Deletes what an interrupted merge copied: its last file may be truncated. */
async function deleteUncommittedPhotos(database, photoStorage, records) {
  const stampIds = records.filter(({ type }) => type === "stamp").map(({ id }) => id);
  const committedStamps = await listRecordsByColumn(database, "stamp", "id", stampIds);
  const committedIds = new Set(committedStamps.map(({ id }) => id));
  for (const stampId of stampIds.filter((id) => !committedIds.has(id))) {
    for (const path of Object.values(buildPhotoPaths(database.userId, stampId))) {
      await photoStorage.deleteFile(path);
    }
  }
}

async function copyPhotos(photoStorage, sourcePaths, targetPaths) {
  for (const [key, sourcePath] of Object.entries(sourcePaths)) {
    if (sourcePath !== null && (await photoStorage.hasFile(sourcePath))) {
      await photoStorage.writeBytes(targetPaths[key], await photoStorage.readBytes(sourcePath));
    }
  }
}

export async function eraseEarlierDiary(services, earlierUserId) {
  await markDiaryForErasure(services.keyValueStorage, earlierUserId);
  await eraseMarkedDiaries(services);
}

/**
 * Copies the photos and records of `earlierUserId` into `database`, and only then erases the earlier
 * diary. After a failure or an interruption it is intact, and calling this again is safe.
 * `onProgress` receives { completedCount, totalCount } before each photo.
 */
export async function mergeEarlierDiary(services, database, earlierUserId, onProgress) {
  const { photoStorage } = services;
  const { records, pathsByStampId } = await readDiary(services, earlierUserId);
  await deleteUncommittedPhotos(database, photoStorage, records);
  await mergeRecords(database, photoStorage, {
    records,
    storePhotos(stampId, paths, progress) {
      onProgress(progress);
      return copyPhotos(photoStorage, pathsByStampId.get(stampId), paths);
    }
  });
  await eraseEarlierDiary(services, earlierUserId);
}
