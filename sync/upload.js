import { postPhoto } from "../api/syncMedia";
import { listUploads } from "../db/syncPhotos";
import { markUploadsFailed } from "../db/syncStates";
import { clearMissingFilePaths } from "./localFiles";
import { createFailureList, transferBatch } from "./transferBatch";

// A slow uplink is shared by the whole batch, and each photo has its own timeout.
const BATCH_SIZE = 2;

/**
 * Returns the task that uploads the photos that the server lacks. A key comes only with a pull, so
 * the task adds each stamp to `uploadedIds`, and calls `requestPull`.
 */
export function createUploadTask(context, { uploadedIds, requestPull }) {
  const { database, photoStorage, signal, write } = context;
  const failureList = createFailureList();

  async function uploadPhoto({ id, photoLocalUri }) {
    if (await photoStorage.hasFile(photoLocalUri)) {
      await postPhoto(context, id, photoLocalUri);
      uploadedIds.add(id);
    } else {
      await clearMissingFilePaths(context, [id]);
    }
  }

  return async function uploadPhotos({ isRetry }) {
    if (isRetry) {
      failureList.clear();
    }
    while (!signal.aborted) {
      const excludedIds = [...uploadedIds, ...failureList.listIds()];
      const stamps = await listUploads(database, excludedIds, BATCH_SIZE);
      if (stamps.length === 0) {
        break;
      }
      const outcome = await transferBatch(stamps, uploadPhoto, signal);
      if (outcome.failures.length > 0) {
        await write((transaction) => markUploadsFailed(transaction, outcome.failures));
      }
      // A 404 means that the stamp was purged or the server restored, which a pull reveals.
      if (
        outcome.successes.length > 0 ||
        outcome.failures.some(({ error }) => error.status === 404)
      ) {
        requestPull();
      }
      failureList.recordOutcome(outcome);
    }
    failureList.throwFirstError();
  };
}
