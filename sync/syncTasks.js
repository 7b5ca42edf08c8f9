import { loadCursor } from "./cursor";
import { createDownloadTask, createRequestedDownloadTask } from "./download";
import {
  erasePurgedFiles,
  eraseUncommittedPhotos,
  clearMissingFilePaths,
  attachOrphanedPhotos
} from "./localFiles";
import { pullRecords } from "./pull";
import { pushRecords } from "./push";
import { createTaskRunner } from "./taskRunner";
import { createUploadTask } from "./upload";

/**
 * Returns the task runners of one account. They run independently of each other, so a long transfer
 * never delays an edit. `photoRequests` and `unreadableStampIds` are Sets that the screens fill.
 */
export function createSyncRunners(
  context,
  { getNetworkState, photoRequests, unreadableStampIds, onPulled, onChange }
) {
  const uploadedIds = new Set();

  function requestDownloads() {
    runners.requestedDownloads.requestRun();
    runners.downloads.requestRun();
  }

  async function pullChanges() {
    const idsUploadedBeforePull = [...uploadedIds];
    const needsPush = await pullRecords(context, runners.localFiles.requestRun);
    idsUploadedBeforePull.forEach((id) => uploadedIds.delete(id));
    await onPulled();
    requestDownloads();
    return needsPush;
  }

  async function pushChanges() {
    const rejection = await pushRecords(context);
    runners.uploads.requestRun();
    return rejection;
  }

  async function syncRecords() {
    // Until a full pull has ended, the device cannot tell what the server lacks.
    if (!(await loadCursor(context)).isFullPullComplete) {
      await pullChanges();
    }
    let rejection = await pushChanges();
    if (await pullChanges()) {
      rejection = await pushChanges();
      await pullChanges();
    }
    // A conflict can have purged a stamp, and the pull can have cleared a photo's key.
    runners.localFiles.requestRun();
    runners.uploads.requestRun();
    // The server is answering again, so a failed account request need not wait for its retry.
    if (runners.account.getError()) {
      runners.account.requestRun();
    }
    await eraseUncommittedPhotos(context);
    if (rejection) {
      throw rejection;
    }
  }

  async function updateLocalFiles({ isRetry }) {
    await erasePurgedFiles(context);
    if (isRetry) {
      await attachOrphanedPhotos(context);
      runners.uploads.requestRun();
    }
    const stampIds = [...unreadableStampIds];
    if (stampIds.length > 0) {
      await clearMissingFilePaths(context, stampIds);
      stampIds.forEach((id) => unreadableStampIds.delete(id));
      requestDownloads();
    }
  }

  function createRunner(task, canRun = () => getNetworkState().isOnline) {
    return createTaskRunner({ task, canRun, signal: context.signal, onChange });
  }

  const requestPull = () => runners.records.requestRun();
  const runners = {
    localFiles: createRunner(updateLocalFiles, () => true),
    account: createRunner(() => context.syncAccount(context.signal)),
    records: createRunner(syncRecords),
    uploads: createRunner(createUploadTask(context, { uploadedIds, requestPull })),
    requestedDownloads: createRunner(createRequestedDownloadTask(context, photoRequests)),
    downloads: createRunner(createDownloadTask(context, () => getNetworkState().isMetered))
  };
  return runners;
}
