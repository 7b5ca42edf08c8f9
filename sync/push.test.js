import { createAlbum, renameAlbum } from "../db/albums";
import { saveRecord } from "../db/localWrites";
import { upsertRecords } from "../db/recordRows";
import { getStamp } from "../db/stampQueries";
import { updateStamps } from "../db/stamps";
import { addTestStamp } from "../test/helpers/diary";
import {
  getLocalRecord,
  getRecordStore,
  getStampRow,
  listStoredVariants,
  startTestWorker,
  syncTestDiary
} from "../test/helpers/sync";
import { BOTH_VARIANTS, createSyncedPair, flushPromises } from "../test/helpers/syncPair";
import { PULL_ROUTE, PUSH_ROUTE, UPLOAD_ROUTE } from "../test/helpers/syncRequests";

const CREATED_AT = "2027-03-14T10:00:00.000Z";

let phone, tablet, requests, stampId;

beforeEach(async () => {
  ({ phone, tablet, requests, stampId } = await createSyncedPair());
});

/** Stores albums without validating `name`, and returns their ids. */
async function insertAlbums(count, name) {
  const albums = Array.from({ length: count }, () => ({
    type: "album",
    id: phone.database.createId(),
    updatedAt: 1,
    deletedAt: null,
    data: { name, createdAt: CREATED_AT }
  }));
  await phone.database.write((transaction) =>
    upsertRecords(transaction, "album", albums, "pending")
  );
  return albums.map(({ id }) => id);
}

async function getAlbumState(albumId) {
  const row = await phone.database.getRow("SELECT * FROM albums WHERE id = ?", [albumId]);
  return row.sync_state;
}

const listPushBodies = () => requests.listRequests(PUSH_ROUTE).map(({ json }) => json);

test("sends nothing when every row is synced", async () => {
  await syncTestDiary(phone);

  expect(new Set(requests.listRoutes())).toEqual(new Set([PULL_ROUTE]));
});

test("sends at most 500 records in a request", async () => {
  await insertAlbums(1001, "Trips");

  await syncTestDiary(phone);

  expect(listPushBodies().map((json) => JSON.parse(json).records.length)).toEqual([500, 500, 1]);
});

test("splits 500 long records so that each body is within the server's limit", async () => {
  // Forty graphemes of 201 bytes each.
  await insertAlbums(500, `e${"\u0301".repeat(100)}`.repeat(40));

  const status = await syncTestDiary(phone);

  expect(listPushBodies().length).toBeGreaterThan(2);
  expect(status).toMatchObject({ phase: "upToDate", pendingCount: 0 });
});

test("fails a rejected record, and syncs the records around it", async () => {
  const [rejectedId] = await insertAlbums(1, "");
  const newStampId = await addTestStamp(phone);

  const status = await syncTestDiary(phone);

  expect(status).toMatchObject({
    phase: "failed",
    error: { code: "invalid_record" },
    pendingCount: 1
  });
  expect(await getAlbumState(rejectedId)).toBe("failed");
  expect((await getStampRow(phone, newStampId)).sync_state).toBe("synced");
});

test("sends a new edit at once while a rejected record waits for its retry", async () => {
  await insertAlbums(1, "");
  const { worker } = await startTestWorker(phone);
  await worker.waitUntilIdle();

  const albumId = await createAlbum(phone.database, "Trips");
  await worker.waitUntilIdle();

  expect(await getAlbumState(albumId)).toBe("synced");
});

test("syncs the records around a conflict", async () => {
  await updateStamps(phone.database, [stampId], { caption: "Loses" });
  const albumId = await createAlbum(phone.database, "Trips");
  tablet.services.clock.advanceTime(9000);
  await updateStamps(tablet.database, [stampId], { caption: "Wins" });

  const status = await syncTestDiary(tablet, phone);

  expect(status).toMatchObject({ phase: "upToDate", pendingCount: 0 });
  expect(await getAlbumState(albumId)).toBe("synced");
});

test("keeps a row pending if it changed after it was sent", async () => {
  const albumId = await createAlbum(phone.database, "Trips");
  const heldPush = requests.holdResponse(PUSH_ROUTE);
  await startTestWorker(phone);
  const deliverResponse = await heldPush;
  await renameAlbum(phone.database, albumId, "Travel");
  requests.holdResponse(PULL_ROUTE);

  deliverResponse();
  await flushPromises();

  expect(await getAlbumState(albumId)).toBe("pending");
});

test.each([PUSH_ROUTE, UPLOAD_ROUTE])(
  "delivers a caption edited during %s, with the photo",
  async (route) => {
    const newStampId = await addTestStamp(phone, { caption: "First" });
    const heldRequest = requests.holdResponse(route);
    const { worker } = await startTestWorker(phone);
    const deliverResponse = await heldRequest;

    await updateStamps(phone.database, [newStampId], { caption: "Second" });
    deliverResponse();
    await worker.waitUntilIdle();
    await syncTestDiary(tablet);

    expect((await getStamp(tablet.database, newStampId)).caption).toBe("Second");
    expect(listStoredVariants(tablet, newStampId)).toEqual(BOTH_VARIANTS);
  }
);

test("sends a record again after its response was lost", async () => {
  const albumId = await createAlbum(phone.database, "Trips");
  requests.overrideResponse(PUSH_ROUTE, async (request, sendRequest) => {
    await sendRequest(request);
    throw new Error("response lost");
  });

  await syncTestDiary(phone, phone);

  expect(await getAlbumState(albumId)).toBe("synced");
  expect(getRecordStore(phone).listRecords()).toHaveLength(2);
});

test("never sends a write that rolls back", async () => {
  const { worker } = await startTestWorker(phone);
  await worker.waitUntilIdle();
  const albumId = phone.database.createId();

  const writing = phone.database.write(async (transaction) => {
    await saveRecord(transaction, "album", albumId, { name: "Trips", createdAt: CREATED_AT });
    worker.syncNow();
    await flushPromises();
    throw new Error("disk is full");
  });
  await expect(writing).rejects.toThrow("disk is full");
  await worker.waitUntilIdle();

  expect(await getLocalRecord(phone, "album", albumId)).toBeUndefined();
  expect(listPushBodies()).toEqual([]);
});
