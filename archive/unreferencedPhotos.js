// An import whose process was killed leaves photo files that no row refers to. So does a lost
// database, and then a file can be the last copy of its photo.
import { THUMBNAIL_SIDE_PX } from "../constants/limits";
import { listStampFiles } from "../db/syncPhotos";
import { hasJpegMetadata } from "../photos/jpegMetadata";
import { renderScaledJpeg } from "../photos/photoProcessing";
import { buildPhotoPaths } from "../utils/photoPaths";
import { isCompleteJpeg } from "./jpegValidation";

async function repairPhoto(services, { photoLocalUri, thumbnailLocalUri }) {
  const { photoStorage } = services;
  const bytes = await photoStorage.readBytes(photoLocalUri);
  // Only an unfinished import leaves metadata in a stored photo.
  if (!isCompleteJpeg(bytes) || hasJpegMetadata(bytes)) {
    await photoStorage.deleteFile(photoLocalUri);
  } else if (!(await photoStorage.hasFile(thumbnailLocalUri))) {
    const thumbnailBytes = await renderScaledJpeg(services, photoLocalUri, THUMBNAIL_SIDE_PX);
    await photoStorage.writeBytes(thumbnailLocalUri, thumbnailBytes);
  }
}

/** Deletes each unfinished photo of `stampIds` that no row refers to, and completes the others. */
export function repairUnreferencedPhotos(services, database, stampIds) {
  // The write queue keeps sync from committing a download between the query and the repair.
  return database.write(async (transaction) => {
    const stamps = await listStampFiles(transaction, stampIds);
    const referencedIds = new Set(
      stamps.filter((stamp) => stamp.photoLocalUri).map(({ id }) => id)
    );
    for (const stampId of stampIds.filter((id) => !referencedIds.has(id))) {
      const paths = buildPhotoPaths(database.userId, stampId);
      if (await services.photoStorage.hasFile(paths.photoLocalUri)) {
        await repairPhoto(services, paths);
      }
    }
  });
}
