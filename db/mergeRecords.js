// Merges records from outside the account (an archive, or an earlier diary on this phone) into its
// diary. The newer copy of each record wins, and the result is pending, so it syncs.
import { buildPhotoPaths } from "../utils/photoPaths";
import { calculateUpdatedAt } from "./localWrites";
import { isRecordNewer } from "./recordConflicts";
import { listAllRecords, listRecordsByColumn, upsertRecords } from "./recordRows";
import { RECORD_TYPES } from "./recordTypes";
import { listStampFiles, setFilePaths } from "./syncPhotos";

const PLACEMENT_TYPES = ["wallItem", "pageElement"];

/** Returns the live records and the stamps in Recently deleted. */
export async function listDiaryRecords(reader) {
  return (await listAllRecords(reader)).filter((record) => record.data !== null);
}

/**
 * Returns { incoming, local, isNewer } for each record of `type`. Records without data are
 * ignored, so that a merge never deletes anything permanently.
 */
async function pairRecords(reader, type, records) {
  const incomingRecords = records
    .filter((record) => record.type === type && record.data !== null)
    .map((record) => (type === "signature" ? { ...record, id: reader.userId } : record));
  const ids = incomingRecords.map((record) => record.id);
  const localRecords = await listRecordsByColumn(reader, type, "id", ids);
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  return incomingRecords.map((incoming) => {
    const local = localRecordsById.get(incoming.id);
    return { incoming, local, isNewer: isRecordNewer(incoming, local) };
  });
}

function isDeletedSince({ incoming, local, isNewer }) {
  return !isNewer && incoming.deletedAt === null && local.deletedAt !== null;
}

/** Returns the ids of the stamps that are live in `records` and were deleted later in the diary. */
export async function listStampIdsDeletedSince(reader, records) {
  const pairs = await pairRecords(reader, "stamp", records);
  return pairs.filter(isDeletedSince).map(({ incoming }) => incoming.id);
}

function selectWinningRecord(transaction, pair, restoredStampIds) {
  const { incoming, local, isNewer } = pair;
  if (isNewer) {
    return incoming;
  }
  const stampId = PLACEMENT_TYPES.includes(incoming.type) ? incoming.data.stampId : incoming.id;
  if (!isDeletedSince(pair) || !restoredStampIds.has(stampId)) {
    return local;
  }
  // A stamp in Recently deleted keeps the edits that it received after the incoming copy.
  const data = local.data ?? incoming.data;
  return { ...incoming, data, updatedAt: calculateUpdatedAt(transaction, local) };
}

/** Returns the ids of the stamps that will have data after the merge but have no photo file. */
async function listStampIdsWithoutPhoto(database, photoStorage, records, restoredStampIds) {
  const stampIds = [];
  for (const { incoming, local, isNewer } of await pairRecords(database, "stamp", records)) {
    const isKept = isNewer || local.data !== null || restoredStampIds.has(incoming.id);
    const { photoLocalUri } = buildPhotoPaths(database.userId, incoming.id);
    if (isKept && !(await photoStorage.hasFile(photoLocalUri))) {
      stampIds.push(incoming.id);
    }
  }
  return stampIds;
}

async function commitRecords(transaction, userId, records, restoredStampIds) {
  const reader = { ...transaction, userId };
  const summary = { addedStampCount: 0, changedRecordCount: 0 };
  for (const type of Object.keys(RECORD_TYPES)) {
    const changes = (await pairRecords(reader, type, records))
      .map((pair) => ({
        ...pair,
        winner: selectWinningRecord(transaction, pair, restoredStampIds)
      }))
      .filter(({ winner, local }) => winner !== local);
    const winners = changes.map(({ winner }) => winner);
    await upsertRecords(transaction, type, winners, "pending");
    summary.changedRecordCount += changes.length;
    if (type === "stamp") {
      const additions = changes.filter(
        ({ winner, local }) => winner.deletedAt === null && local?.deletedAt !== null
      );
      summary.addedStampCount = additions.length;
      // The server deletes the photo of a purged stamp, so a revived one must upload it again.
      const revivedIds = changes.flatMap(({ local }) => (local?.data === null ? [local.id] : []));
      await transaction.execute(
        "UPDATE stamps SET photo_remote_key = NULL WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(revivedIds)]
      );
    }
  }
  return summary;
}

async function attachStoredPhotos(transaction, userId, photoStorage, records) {
  const stampIds = records.filter(({ type }) => type === "stamp").map(({ id }) => id);
  const stamps = await listStampFiles(transaction, stampIds);
  for (const variant of ["photo", "thumbnail"]) {
    const field = `${variant}LocalUri`;
    const pathsById = {};
    for (const stamp of stamps) {
      const path = buildPhotoPaths(userId, stamp.id)[field];
      if (stamp[field] !== path && (await photoStorage.hasFile(path))) {
        pathsById[stamp.id] = path;
      }
    }
    await setFilePaths(transaction, variant, pathsById);
  }
}

/**
 * Calls `storePhotos(stampId, paths, { completedCount, totalCount })` for each stamp that lacks its
 * photo; it writes the files that it has to `paths`. Then commits all rows in one transaction. If
 * anything throws, the new files are deleted and the diary is unchanged. `restoredStampIds` names
 * the stamps of `listStampIdsDeletedSince` to restore, with their wall and page placements.
 * Resolves to { addedStampCount, changedRecordCount, addedPhotoCount, missingPhotoCount }.
 */
export async function mergeRecords(
  database,
  photoStorage,
  { records, restoredStampIds = [], storePhotos }
) {
  const { userId } = database;
  const restoredIds = new Set(restoredStampIds);
  const stampIds = await listStampIdsWithoutPhoto(database, photoStorage, records, restoredIds);
  const newPaths = [];
  let addedPhotoCount = 0;
  try {
    for (const [completedCount, stampId] of stampIds.entries()) {
      const paths = buildPhotoPaths(userId, stampId);
      newPaths.push(paths.photoLocalUri);
      if (!(await photoStorage.hasFile(paths.thumbnailLocalUri))) {
        newPaths.push(paths.thumbnailLocalUri);
      }
      await storePhotos(stampId, paths, { completedCount, totalCount: stampIds.length });
      addedPhotoCount += (await photoStorage.hasFile(paths.photoLocalUri)) ? 1 : 0;
    }
    const summary = await database.write(async (transaction) => {
      const counts = await commitRecords(transaction, userId, records, restoredIds);
      await attachStoredPhotos(transaction, userId, photoStorage, records);
      return counts;
    });
    return { ...summary, addedPhotoCount, missingPhotoCount: stampIds.length - addedPhotoCount };
  } catch (error) {
    for (const path of newPaths) {
      await photoStorage.deleteFile(path);
    }
    throw error;
  }
}
