import { fetchPhoto } from "../api/syncMedia";
import { listDownloads, listStampFiles } from "../db/syncPhotos";
import { storeDownloads } from "./localFiles";
import { createFailureList, transferBatch } from "./transferBatch";

// One transaction stores a whole batch, because every write to a stamp refreshes the open screens.
const BATCH_SIZES = { thumbnail: 48, photo: 12 };
const REQUESTED_BATCH_SIZE = 3;

async function downloadBatch(context, variant, stamps) {
  const downloadFile = ({ photoRemoteKey }) => fetchPhoto(context, photoRemoteKey, variant);
  const outcome = await transferBatch(stamps, downloadFile, context.signal);
  await storeDownloads(context, variant, outcome.successes);
  return outcome;
}

/** Returns the task that downloads every thumbnail, then every photo unless `isMetered()`. */
export function createDownloadTask(context, isMetered) {
  const failureList = createFailureList();

  async function findNextBatch() {
    for (const variant of isMetered() ? ["thumbnail"] : ["thumbnail", "photo"]) {
      const excludedIds = failureList.listIds();
      const stamps = await listDownloads(
        context.database,
        variant,
        excludedIds,
        BATCH_SIZES[variant]
      );
      if (stamps.length > 0) {
        return { variant, stamps };
      }
    }
    return null;
  }

  return async function downloadMissingFiles({ isRetry }) {
    if (isRetry) {
      failureList.clear();
    }
    for (let batch = await findNextBatch(); batch; batch = await findNextBatch()) {
      failureList.recordOutcome(await downloadBatch(context, batch.variant, batch.stamps));
    }
    failureList.throwFirstError();
  };
}

/**
 * Returns the task that downloads the photos that are on screen, on any network. `requests` is a
 * Set of { stampId } in the order in which they were made; the latest is served first.
 */
export function createRequestedDownloadTask(context, requests) {
  const failureList = createFailureList();

  async function listRequestedStamps() {
    const excludedIds = failureList.listIds();
    const stampIds = [...requests].map(({ stampId }) => stampId).reverse();
    if (stampIds.length === 0) {
      return [];
    }
    const stamps = await listStampFiles(context.database, stampIds);
    return stamps
      .filter(({ photoRemoteKey, photoLocalUri }) => photoRemoteKey && !photoLocalUri)
      .filter(({ id }) => !excludedIds.includes(id))
      .sort((first, second) => stampIds.indexOf(first.id) - stampIds.indexOf(second.id))
      .slice(0, REQUESTED_BATCH_SIZE);
  }

  return async function downloadRequestedPhotos({ isRetry }) {
    if (isRetry) {
      failureList.clear();
    }
    let stamps = await listRequestedStamps();
    while (stamps.length > 0) {
      failureList.recordOutcome(await downloadBatch(context, "photo", stamps));
      stamps = await listRequestedStamps();
    }
    failureList.throwFirstError();
  };
}
