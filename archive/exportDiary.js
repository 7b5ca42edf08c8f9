import { listStampPhotos } from "../db/diaryOverview";
import { listDiaryRecords } from "../db/mergeRecords";
import { getCurrentDayDate, getYearOfDate } from "../utils/dates";
import { ArchiveError, requireFreeSpace, throwIfCancelled } from "./archiveError";
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT, MAX_MANIFEST_BYTES } from "./archiveLimits";
import { writeDiaryPage } from "./diaryPage";
import { isCompleteJpeg } from "./jpegValidation";
import { MANIFEST_PATH, writeManifest } from "./manifest";
import { createZipWriter } from "./zipWriter";

const TEXT_ENTRY_COUNT = 2;
// Upper estimates of everything but the photos: the embedded fonts, and each record's share of
// diary.json, index.html and the ZIP headers.
const FIXED_OVERHEAD_BYTES = 1024 * 1024;
const OVERHEAD_BYTES_PER_RECORD = 1024;

/** Returns { id, localPath, archivePath, size } for each stamp whose photo is on this device. */
async function planPhotos(photoStorage, stamps) {
  const photoCountsByStem = new Map();
  const photos = [];
  for (const { id, dayDate, deletedAt, photoLocalUri } of stamps) {
    if (photoLocalUri !== null && (await photoStorage.hasFile(photoLocalUri))) {
      const directory = deletedAt === null ? getYearOfDate(dayDate) : "recently-deleted";
      const stem = `photos/${directory}/${dayDate}`;
      const photoNumber = (photoCountsByStem.get(stem) ?? 0) + 1;
      photoCountsByStem.set(stem, photoNumber);
      photos.push({
        id,
        localPath: photoLocalUri,
        archivePath: photoNumber === 1 ? `${stem}.jpg` : `${stem}_${photoNumber}.jpg`,
        size: await photoStorage.getFileSize(photoLocalUri)
      });
    }
  }
  return photos;
}

function requireAtMost(name, value, limit) {
  if (value > limit) {
    throw new ArchiveError("diary_too_large", `${name} must be at most ${limit}, got ${value}`);
  }
}

async function validateArchiveSize(sharing, records, photos) {
  const overheadBytes = FIXED_OVERHEAD_BYTES + records.length * OVERHEAD_BYTES_PER_RECORD;
  const estimatedBytes = photos.reduce((sum, photo) => sum + photo.size, overheadBytes);
  requireAtMost("entry count", photos.length + TEXT_ENTRY_COUNT, MAX_ENTRY_COUNT);
  requireAtMost("archive size", estimatedBytes, MAX_ARCHIVE_BYTES);
  requireFreeSpace(estimatedBytes, await sharing.getFreeBytes());
}

async function writeTextEntries(services, database, zip, plan, { signal }) {
  const { records, photos, exportedAt, exportDayDate } = plan;
  const photoPaths = new Map(photos.map(({ id, archivePath }) => [id, archivePath]));
  await zip.addTextEntry(MANIFEST_PATH, (writeText) =>
    writeManifest({ records, photoPaths, exportedAt, signal }, (text) => {
      // Import refuses a larger manifest, so export must not write one.
      requireAtMost(`size of ${MANIFEST_PATH}`, writeText(text), MAX_MANIFEST_BYTES);
    })
  );
  const pageOptions = { photoPaths, exportDayDate };
  await zip.addTextEntry("index.html", (writeText) =>
    writeDiaryPage(services, database, pageOptions, (text) => {
      throwIfCancelled(signal);
      writeText(text);
    })
  );
}

/** Resolves to null if the file is corrupt, or if a purge has erased it since it was planned. */
async function readIntactPhoto(photoStorage, localPath) {
  try {
    const bytes = await photoStorage.readBytes(localPath);
    return isCompleteJpeg(bytes) ? bytes : null;
  } catch (error) {
    if (await photoStorage.hasFile(localPath)) {
      throw error;
    }
    return null;
  }
}

/** Resolves to the set of the stamp ids whose photo was written. */
async function writePhotoEntries(photoStorage, zip, photos, { signal, onProgress }) {
  const exportedIds = new Set();
  for (const [completedCount, { id, localPath, archivePath }] of photos.entries()) {
    onProgress?.({ completedCount, totalCount: photos.length });
    // Import accepts an absent photo, but one corrupt photo makes it refuse the whole archive.
    const bytes = await readIntactPhoto(photoStorage, localPath);
    if (bytes !== null) {
      zip.addStoredEntry(archivePath, bytes);
      exportedIds.add(id);
    }
    throwIfCancelled(signal);
  }
  return exportedIds;
}

/**
 * Writes the diary to one ZIP file, a photo at a time. `options` is { signal, onProgress }.
 * Resolves to { uri, fileName, size, photoCount, missingPhotoDates }. A failure leaves no file.
 */
export async function exportDiary(services, database, options = {}) {
  // Reading in a transaction keeps a concurrent sync from changing the diary between tables.
  const { records, stamps, exportedAt } = await database.write(async (transaction) => ({
    records: await listDiaryRecords(transaction),
    stamps: await listStampPhotos(transaction),
    exportedAt: transaction.now
  }));
  const photos = await planPhotos(services.photoStorage, stamps);
  await validateArchiveSize(services.sharing, records, photos);

  const exportDayDate = getCurrentDayDate(services.clock);
  const fileName = `Stamplet diary ${exportDayDate}.zip`;
  const file = services.sharing.createFile(fileName);
  let size = 0;
  const zip = createZipWriter((bytes) => {
    size += bytes.length;
    requireAtMost("archive size", size, MAX_ARCHIVE_BYTES);
    file.writeBytes(bytes);
  }, exportedAt);
  let exportedIds;
  try {
    const plan = { records, photos, exportedAt, exportDayDate };
    await writeTextEntries(services, database, zip, plan, options);
    exportedIds = await writePhotoEntries(services.photoStorage, zip, photos, options);
    zip.finish();
  } catch (error) {
    file.discard();
    throw error;
  }

  const missingPhotoDates = stamps
    .filter(({ id }) => !exportedIds.has(id))
    .map(({ dayDate }) => dayDate);
  return { uri: file.finish(), fileName, size, photoCount: exportedIds.size, missingPhotoDates };
}
