import { renderScaledJpeg } from "../photos/photoProcessing";
import { encodeBase64 } from "../utils/base64";
import { getLargestPhotoPath, resolveLocalPhoto } from "./localPhotos";

/**
 * Returns a Map from stamp id to a JPEG data URL, for `requests` of { stamp, sidePx }. The PDF
 * renderer on iOS cannot load local files. Stops early once `signal` is aborted.
 */
export async function loadPhotoDataUrls(services, requests, signal) {
  const dataUrls = new Map();
  // A stamp that appears twice is rendered once, at the larger size.
  for (const { stamp, sidePx } of [...requests].sort(
    (first, second) => second.sidePx - first.sidePx
  )) {
    const path = getLargestPhotoPath(await resolveLocalPhoto(services.photoStorage, stamp));
    if (path !== null && !dataUrls.has(stamp.id) && !signal?.aborted) {
      const bytes = await renderScaledJpeg(services, path, sidePx);
      dataUrls.set(stamp.id, `data:image/jpeg;base64,${encodeBase64(bytes)}`);
    }
  }
  return dataUrls;
}
