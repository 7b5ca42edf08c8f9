export class PhotoNotDownloadedError extends Error {
  constructor(stampId) {
    super(`photo of stamp ${stampId} has not been downloaded`);
    this.name = "PhotoNotDownloadedError";
  }
}

/**
 * Returns `stamp` with only the paths whose files exist. Throws if the server has its photo and
 * this device has no file, or with `isFullPhotoRequired`, only the thumbnail.
 */
export async function resolveLocalPhoto(photoStorage, stamp, isFullPhotoRequired = false) {
  const [photoLocalUri, thumbnailLocalUri] = await Promise.all(
    [stamp.photoLocalUri, stamp.thumbnailLocalUri].map(async (path) =>
      path && (await photoStorage.hasFile(path)) ? path : null
    )
  );
  const isUsable = photoLocalUri !== null || (thumbnailLocalUri !== null && !isFullPhotoRequired);
  if (!isUsable && stamp.photoRemoteKey !== null) {
    throw new PhotoNotDownloadedError(stamp.id);
  }
  return { ...stamp, photoLocalUri, thumbnailLocalUri };
}

export function getLargestPhotoPath(stamp) {
  return stamp.photoLocalUri ?? stamp.thumbnailLocalUri;
}
