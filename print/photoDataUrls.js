import { renderScaledJpeg } from "../photos/photoProcessing";
import { encodeBase64 } from "../utils/base64";
import { getLargestPhotoPath, resolveLocalPhoto } from "./localPhotos";

/**
 * Returns a Map from stamp id to a JPEG data URL, for `requests` of { stamp, sidePx }. The PDF
 * renderer on iOS cannot load local files. Rejects once `signal` is aborted.
 */
export async function loadPhotoDataUrls(services, requests, signal) {
  const dataUrls = new Map();
  // A stamp that appears twice is rendered once, at the larger size.
  const sortedRequests = [...requests].sort((first, second) => second.sidePx - first.sidePx);
  for (const { stamp, sidePx } of sortedRequests) {
    const path = getLargestPhotoPath(await resolveLocalPhoto(services.photoStorage, stamp));
    if (path !== null && !dataUrls.has(stamp.id)) {
      const bytes = await renderScaledJpeg(services, path, sidePx);
      dataUrls.set(stamp.id, `data:image/jpeg;base64,${encodeBase64(bytes)}`);
    }
    if (signal?.aborted) {
      throw new Error("signal was aborted");
    }
  }
  return dataUrls;
}
