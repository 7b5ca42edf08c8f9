import { MAX_PHOTO_SIDE_PX, THUMBNAIL_SIDE_PX } from "../constants/limits";
import { listStampIdsDeletedSince, mergeRecords } from "../db/mergeRecords";
import { hasJpegMetadata } from "../photos/jpegMetadata";
import { renderScaledJpeg } from "../photos/photoProcessing";
import { buildPhotoPaths } from "../utils/photoPaths";
import { ArchiveError, requireFreeSpace, throwIfCancelled } from "./archiveError";
import { MAX_MANIFEST_BYTES, MAX_PHOTO_BYTES } from "./archiveLimits";
import { validateJpeg } from "./jpegValidation";
import { MANIFEST_PATH, parseManifest } from "./manifest";
import { repairUnreferencedPhotos } from "./unreferencedPhotos";
import { listZipEntries } from "./zipDirectory";
import { readZipEntry, validateZipEntry } from "./zipEntry";

const ESTIMATED_THUMBNAIL_BYTES = 50 * 1024;

// A desktop tool nests the files in a directory when it zips them again. The names of macOS's
// metadata entries begin with "._", so they never match.
function findManifestEntry(entries) {
  const matches = entries.filter(({ path }) => path.split("/").at(-1) === MANIFEST_PATH);
  if (matches.length !== 1) {
    throw new ArchiveError(
      matches.length === 0 ? "not_diary" : "multiple_diaries",
      `archive must hold one ${MANIFEST_PATH}, got ${matches.length}`
    );
  }
  return matches[0];
}

/** Resolves to { records, photoEntries }, where `photoEntries` is keyed by stamp id. */
async function readArchive(file, signal) {
  const entries = await listZipEntries(file);
  const manifestEntry = findManifestEntry(entries);
  validateZipEntry(manifestEntry, MAX_MANIFEST_BYTES);
  const manifestBytes = await readZipEntry(file, manifestEntry);
  const { records, photoPaths } = await parseManifest(manifestBytes, signal);

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photoEntries = new Map();
  for (const { id } of records.filter(({ type }) => type === "stamp")) {
    const entry = photoPaths.has(id) && entriesByPath.get(rootPath + photoPaths.get(id));
    if (entry) {
      validateZipEntry(entry, MAX_PHOTO_BYTES);
      photoEntries.set(id, entry);
    }
  }
  return { records, photoEntries };
}

async function calculateRequiredBytes(photoStorage, userId, photoEntries) {
  let requiredBytes = 0;
  for (const [stampId, { size }] of photoEntries) {
    if (!(await photoStorage.hasFile(buildPhotoPaths(userId, stampId).photoLocalUri))) {
      requiredBytes += size + ESTIMATED_THUMBNAIL_BYTES;
    }
  }
  return requiredBytes;
}

async function storePhoto(services, file, entry, { photoLocalUri, thumbnailLocalUri }) {
  const { path } = entry;
  const bytes = await readZipEntry(file, entry);
  validateJpeg(bytes, path);
  await services.photoStorage.writeBytes(photoLocalUri, bytes);
  const renderJpeg = (widthPx) =>
    renderScaledJpeg(services, photoLocalUri, widthPx).catch((error) => {
      throw new ArchiveError("invalid_photo", `cannot decode ${path}: ${error.message}`, { path });
    });
  await services.photoStorage.writeBytes(thumbnailLocalUri, await renderJpeg(THUMBNAIL_SIDE_PX));
  // A photo that was replaced by hand can hold GPS tags. Rendering also applies its orientation.
  if (hasJpegMetadata(bytes)) {
    await services.photoStorage.writeBytes(photoLocalUri, await renderJpeg(MAX_PHOTO_SIDE_PX));
  }
}

/**
 * Merges the archive `file`, which is { size, readBytes(offset, length) }, into the diary.
 * `confirmRestore(stampCount)` resolves to whether to restore the stamps deleted since the
 * export. Resolves to the summary of `mergeRecords`. A failure leaves the diary unchanged.
 */
export async function importDiary(services, database, file, options) {
  const { signal, onProgress, confirmRestore } = options;
  const { photoStorage, sharing } = services;
  const { records, photoEntries } = await readArchive(file, signal);
  await repairUnreferencedPhotos(services, database, [...photoEntries.keys()]);
  requireFreeSpace(
    await calculateRequiredBytes(photoStorage, database.userId, photoEntries),
    await sharing.getFreeBytes()
  );
  const deletedStampIds = await listStampIdsDeletedSince(database, records);
  throwIfCancelled(signal);
  const shouldRestore =
    deletedStampIds.length > 0 && (await confirmRestore(deletedStampIds.length));

  return mergeRecords(database, photoStorage, {
    records,
    restoredStampIds: shouldRestore ? deletedStampIds : [],
    async storePhotos(stampId, paths, progress) {
      onProgress?.(progress);
      if (photoEntries.has(stampId)) {
        await storePhoto(services, file, photoEntries.get(stampId), paths);
      }
      throwIfCancelled(signal);
    }
  });
}
