import { createSessionStore } from "../../api/sessionStore";
import { listRecordsByColumn } from "../../db/recordRows";
import { createSyncWorker } from "../../sync/syncWorker";

/** Starts sync for `diary` as the app does, without screens. Returns { worker, sessionStore }. */
export async function startTestWorker({ services, database }) {
  const sessionStore = createSessionStore(services);
  await sessionStore.restoreSession();
  const { apiClient, accountStorage } = sessionStore.getState();
  const { syncAccount } = sessionStore;
  const worker = createSyncWorker({
    ...services,
    database,
    apiClient,
    accountStorage,
    syncAccount
  });
  await worker.startSync();
  return { worker, sessionStore };
}

/** Syncs each diary in turn until it is idle. Resolves to the last one's status. */
export async function syncTestDiary(...diaries) {
  let status;
  for (const diary of diaries) {
    const { worker } = await startTestWorker(diary);
    await worker.waitUntilIdle();
    status = worker.getStatus();
    await worker.stopSync();
  }
  return status;
}

export async function getLocalRecord({ database }, type, id) {
  const [record] = await listRecordsByColumn(database, type, "id", [id]);
  return record;
}

export function getStampRow({ database }, stampId) {
  return database.getRow("SELECT * FROM stamps WHERE id = ?", [stampId]);
}

/** Returns the in-memory server's store of the account of `diary`. */
export function getRecordStore({ services, user }) {
  return services.server.getAccount(user.authSubject).recordStore;
}

/** Has the effect of the server's 30-day job on one stamp in Recently deleted. */
export function purgeOnServer(diary, stampId) {
  const recordStore = getRecordStore(diary);
  const stamp = recordStore.listRecords().find(({ id }) => id === stampId);
  recordStore.pushRecords([{ ...stamp, data: null }]);
}

/** Returns "photos" and "thumbnails" for the files of `stampId` that are on the device. */
export function listStoredVariants({ services }, stampId) {
  const paths = [...services.photoStorage.files.keys()].filter((path) => path.includes(stampId));
  return paths.map((path) => path.split("/").at(-2)).sort();
}
