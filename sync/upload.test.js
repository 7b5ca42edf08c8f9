import { getStamp } from "../db/stampQueries";
import { deleteStamps, restoreStamps, updateStamps } from "../db/stamps";
import { addTestStamp } from "../test/helpers/diary";
import {
  getRecordStore,
  getStampRow,
  listStoredVariants,
  startTestWorker,
  syncTestDiary
} from "../test/helpers/sync";
import { BOTH_VARIANTS, createSyncedPair, flushPromises } from "../test/helpers/syncPair";
import {
  buildErrorResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
  UPLOAD_ROUTE
} from "../test/helpers/syncRequests";
import { buildPhotoPaths } from "../utils/photoPaths";

let phone, tablet, requests, stampId, newStampId;

beforeEach(async () => {
  ({ phone, tablet, requests, stampId } = await createSyncedPair());
  newStampId = await addTestStamp(phone);
});

const getNewRow = () => getStampRow(phone, newStampId);

test("pushes the record, uploads the photo once, then pulls its key", async () => {
  await syncTestDiary(phone);

  const routes = requests.listRoutes();
  expect(routes.filter((route) => !route.startsWith("GET"))).toEqual([PUSH_ROUTE, UPLOAD_ROUTE]);
  expect(routes.at(-1)).toBe(PULL_ROUTE);
  expect(await getNewRow()).toMatchObject({
    sync_state: "synced",
    photo_remote_key: getRecordStore(phone).listRecords()[1].data.photoRemoteKey
  });
});

test("keeps a stamp pending until its photo is on the server", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, () => new Promise(() => {}));

  const { worker } = await startTestWorker(phone);
  await flushPromises();

  expect((await getNewRow()).sync_state).toBe("pending");
  expect(worker.getStatus()).toMatchObject({ phase: "syncing", pendingCount: 1, uploadCount: 1 });
});

test("ignores the key in the upload's response", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, async (request, sendRequest) => ({
    ...(await sendRequest(request)),
    body: { photoRemoteKey: "stale" }
  }));

  await syncTestDiary(phone);

  expect((await getNewRow()).photo_remote_key).not.toMatch("stale");
});

test("takes the key from a pulled copy that loses to a local edit", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, () => new Promise(() => {}));
  const { worker } = await startTestWorker(phone);
  await flushPromises();
  await worker.stopSync();
  await syncTestDiary(tablet, phone);
  const heldPull = requests.holdResponse(PULL_ROUTE);
  await startTestWorker(tablet);
  const deliverPull = await heldPull;
  await updateStamps(tablet.database, [newStampId], { caption: "Edited" });
  expect((await getStampRow(tablet, newStampId)).photo_remote_key).toBeNull();
  requests.holdResponse(PUSH_ROUTE);

  deliverPull();
  await flushPromises();

  expect(await getStampRow(tablet, newStampId)).toMatchObject({
    caption: "Edited",
    sync_state: "pending",
    photo_remote_key: expect.any(String)
  });
});

test("uploads again after a lost request", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, () => Promise.reject(new Error("request lost")));

  await syncTestDiary(phone, phone, tablet);

  expect(listStoredVariants(tablet, newStampId)).toEqual(BOTH_VARIANTS);
});

test("uploads the photo of a stamp in Recently deleted", async () => {
  await deleteStamps(phone.database, [newStampId]);
  await syncTestDiary(phone, tablet);

  await restoreStamps(tablet.database, [newStampId]);

  expect((await getStamp(tablet.database, newStampId)).photoLocalUri).not.toBeNull();
});

test("counts a stamp whose file is missing as synced", async () => {
  const { photoLocalUri } = buildPhotoPaths(phone.user.id, newStampId);
  await phone.services.photoStorage.deleteFile(photoLocalUri);

  const status = await syncTestDiary(phone);

  expect(status).toMatchObject({ phase: "upToDate", pendingCount: 0, uploadCount: 0 });
});

test("sends an edit while an upload is in progress", async () => {
  const heldUpload = requests.holdResponse(UPLOAD_ROUTE);
  await startTestWorker(phone);
  await heldUpload;

  await updateStamps(phone.database, [stampId], { caption: "Edited" });
  await flushPromises();

  expect((await getStampRow(phone, stampId)).sync_state).toBe("synced");
  expect(getRecordStore(phone).listRecords().at(-1).data.caption).toBe("Edited");
});

test("uploads the other photos when the server refuses one", async () => {
  for (let count = 0; count < 4; count += 1) {
    await addTestStamp(phone);
  }
  requests.overrideResponse(UPLOAD_ROUTE, () => buildErrorResponse(415, "unsupported_media_type"));

  const status = await syncTestDiary(phone);

  expect(status).toMatchObject({ phase: "failed", error: { status: 415 }, uploadCount: 1 });
});

test("fails an upload after 120 seconds, and retries it", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, () => new Promise(() => {}));
  const { worker } = await startTestWorker(phone);

  await jest.advanceTimersByTimeAsync(119_999);
  expect((await getNewRow()).sync_state).toBe("pending");
  await jest.advanceTimersByTimeAsync(1);
  expect((await getNewRow()).sync_state).toBe("failed");
  expect(worker.getStatus()).toMatchObject({ phase: "failed", error: { code: "timeout" } });

  await jest.advanceTimersByTimeAsync(6000);
  expect((await getNewRow()).sync_state).toBe("synced");
});

test("ends the session when an upload is answered with 401", async () => {
  requests.overrideResponse(UPLOAD_ROUTE, () => buildErrorResponse(401, "unauthorized"));

  const { sessionStore } = await startTestWorker(phone);
  await flushPromises();

  expect(sessionStore.getState().status).toBe("refused");
  expect((await getNewRow()).sync_state).toBe("pending");
});
