import { getCheckpoint } from "../db/syncCheckpoint";
import { getSyncCounts } from "../db/syncStates";
import { LAST_SYNCED_AT_KEY, startSyncSession } from "./syncSession";
import { createStatusStore } from "./syncStatus";

/**
 * Returns the sync worker of one account. `dependencies` is the services, plus that account's
 * `database`, `apiClient`, `accountStorage` and `syncAccount`.
 */
export function createSyncWorker(dependencies) {
  const { accountStorage, database, network } = dependencies;
  const { getStatus, subscribe, updateStatus } = createStatusStore();
  const photoRequests = new Set();
  const unreadableStampIds = new Set();
  let session = null;
  let startToken = null;

  async function waitUntilIdle() {
    await session?.waitUntilIdle();
  }

  /** Cancels every request. Once this resolves, sync writes nothing until `startSync`. */
  function stopSync() {
    startToken = null;
    session?.stop();
    return waitUntilIdle();
  }

  /** Resolves once the status is loaded, without waiting for the server. */
  async function startSync() {
    const stopping = stopSync();
    const token = {};
    startToken = token;
    const [{ isFirstSync }, counts, lastSyncedAt, networkState] = await Promise.all([
      getCheckpoint(database),
      getSyncCounts(database),
      accountStorage.getValue(LAST_SYNCED_AT_KEY),
      network.getState(),
      stopping
    ]);
    if (startToken === token) {
      updateStatus({ isFirstSync, lastSyncedAt, ...counts });
      const options = { networkState, updateStatus, photoRequests, unreadableStampIds };
      session = startSyncSession(dependencies, options);
    }
  }

  return {
    getStatus,
    subscribe,
    startSync,
    stopSync,
    waitUntilIdle,

    /** Syncs at once and resets the retry delay. Resolves when idle; the status has the result. */
    syncNow() {
      session?.syncNow();
      return waitUntilIdle();
    },

    requestAccountSync: () => session?.runners.account.requestRun(),

    /** Downloads the stamp's full photo first, on any network. Returns the function that cancels. */
    requestPhoto(stampId) {
      const request = { stampId };
      photoRequests.add(request);
      session?.runners.requestedDownloads.requestRun();
      return () => void photoRequests.delete(request);
    },

    /** Downloads the stamp's files again if they are missing from this device. */
    reportUnreadablePhoto(stampId) {
      unreadableStampIds.add(stampId);
      session?.runners.localFiles.requestRun();
    }
  };
}
