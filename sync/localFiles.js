// Files change inside the write queue, so that a pull cannot purge or revive a stamp between the
// check of its row and the change to its files.
import {
  listStampFiles,
  listStampIdsToErase,
  listStampIdsWithoutCopy,
  markFilesErased,
  setFilePaths,
  recomputeStampSyncStates
} from "../db/syncPhotos";
import { listUncommittedPhotos, unmarkPhotoUncommitted } from "../db/uncommittedPhotos";
import { buildPhotoPaths } from "../utils/photoPaths";

const ERASE_BATCH_SIZE = 50;
const PATH_FIELDS = { photo: "photoLocalUri", thumbnail: "thumbnailLocalUri" };

/** Moves each { id, result } download of `variant` into the diary, unless its stamp is purged. */
export async function storeDownloads({ database, photoStorage, write }, variant, downloads) {
  const temporaryUrisById = new Map(downloads.map(({ id, result }) => [id, result]));
  try {
    await write(async (transaction) => {
      const pathsById = {};
      for (const { id } of await listStampFiles(transaction, [...temporaryUrisById.keys()])) {
        pathsById[id] = buildPhotoPaths(database.userId, id)[PATH_FIELDS[variant]];
        await photoStorage.importFile(temporaryUrisById.get(id), pathsById[id]);
        temporaryUrisById.delete(id);
      }
      await setFilePaths(transaction, variant, pathsById);
      // The server may have lost the photo during the download, which then needs an upload.
      await recomputeStampSyncStates(transaction, Object.keys(pathsById));
    });
  } finally {
    for (const uri of temporaryUrisById.values()) {
      await photoStorage.deleteTemporaryFile(uri);
    }
  }
}

/** Clears the path of each file of `stampIds` that no longer exists, so that it downloads again. */
export function clearMissingFilePaths({ photoStorage, write }, stampIds) {
  return write(async (transaction) => {
    for (const stamp of await listStampFiles(transaction, stampIds)) {
      for (const [variant, field] of Object.entries(PATH_FIELDS)) {
        if (stamp[field] !== null && !(await photoStorage.hasFile(stamp[field]))) {
          await setFilePaths(transaction, variant, { [stamp.id]: null });
          await recomputeStampSyncStates(transaction, [stamp.id]);
        }
      }
    }
  });
}

/**
 * A crash between a download's move and its commit leaves a photo that no row names. If the server
 * then loses that photo, the file may be its last copy, so it is attached to its stamp for upload.
 */
export async function attachOrphanedPhotos({ database, photoStorage, write }) {
  for (const id of await listStampIdsWithoutCopy(database)) {
    const { photoLocalUri } = buildPhotoPaths(database.userId, id);
    if (await photoStorage.hasFile(photoLocalUri)) {
      await write(async (transaction) => {
        await setFilePaths(transaction, "photo", { [id]: photoLocalUri });
        await recomputeStampSyncStates(transaction, [id]);
      });
    }
  }
}

export async function erasePurgedFiles({ database, photoStorage, write }) {
  while ((await listStampIdsToErase(database, 1)).length > 0) {
    await write(async (transaction) => {
      const stampIds = await listStampIdsToErase(transaction, ERASE_BATCH_SIZE);
      // The paths are derived, because an interrupted download leaves a file that no row names.
      const paths = stampIds.flatMap((id) => Object.values(buildPhotoPaths(database.userId, id)));
      for (const path of paths) {
        await photoStorage.deleteFile(path);
      }
      await markFilesErased(transaction, stampIds);
    });
  }
}

/**
 * Erases the files of each save that ended before its row committed. Call it after a complete pull:
 * a database that was restored to the middle of a save gets that stamp's row from the server.
 */
export async function eraseUncommittedPhotos({ database, photoStorage, write }) {
  if ((await listUncommittedPhotos(database)).length === 0) {
    return;
  }
  await write(async (transaction) => {
    for (const { stampId, hasRow } of await listUncommittedPhotos(transaction)) {
      const paths = hasRow ? [] : Object.values(buildPhotoPaths(database.userId, stampId));
      for (const path of paths) {
        await photoStorage.deleteFile(path);
      }
      await unmarkPhotoUncommitted(transaction, stampId);
    }
  });
}
