import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { getLocalRecord } from "../test/helpers/sync";
import { createAlbum, deleteAlbum } from "./albums";
import { saveRecord } from "./localWrites";
import { getStamp, listRecentlyDeletedStamps, listStampsByMonth } from "./stampQueries";
import { createStamp, deleteStamps, purgeStamps, restoreStamps, updateStamps } from "./stamps";

let diary;
let database;

beforeEach(async () => {
  diary = await createTestDiary();
  database = diary.database;
});

async function listNumbers(month, albumId) {
  const stamps = await listStampsByMonth(database, month, albumId);
  return stamps.map(({ seq, caption }) => `${seq} ${caption}`);
}

async function addWallItem(stampId) {
  const id = database.createId();
  const data = { wallId: database.createId(), stampId, x: 0.5, y: 0.5, rotationDeg: 0, z: 1 };
  await database.write((transaction) => saveRecord(transaction, "wallItem", id, data));
  return id;
}

test("stores a new stamp as pending", async () => {
  await addTestStamp(diary);

  expect(await database.getRow("SELECT sync_state FROM stamps")).toEqual({ sync_state: "pending" });
});

test("commits no row when the files cannot be stored", async () => {
  const creation = createStamp(database, {}, () => Promise.reject(new Error("disk is full")));

  await expect(creation).rejects.toThrow("disk is full");
  expect(await database.listRows("SELECT id FROM stamps")).toEqual([]);
});

test("accepts a caption of 80 family emoji", async () => {
  const caption = "👨‍👩‍👧‍👦".repeat(80);

  const stampId = await addTestStamp(diary, { caption });

  expect(await getStamp(database, stampId)).toMatchObject({ caption });
});

test("refuses a caption of 81 graphemes", async () => {
  await expect(addTestStamp(diary, { caption: "a".repeat(81) })).rejects.toThrow("at most 80");
});

test("renumbers the month after a stamp is deleted", async () => {
  const firstId = await addTestStamp(diary, { caption: "first" });
  await addTestStamp(diary, { caption: "second" });

  await deleteStamps(database, [firstId]);

  expect(await listNumbers("2027-03")).toEqual(["1 second"]);
});

test("renumbers both months after a stamp changes its day", async () => {
  await addTestStamp(diary, { caption: "February", dayDate: "2027-02-10" });
  const movedId = await addTestStamp(diary, { caption: "moved" });
  await addTestStamp(diary, { caption: "March" });

  await updateStamps(database, [movedId], { dayDate: "2027-02-11" });

  expect(await listNumbers("2027-02")).toEqual(["1 February", "2 moved"]);
  expect(await listNumbers("2027-03")).toEqual(["1 March"]);
});

test("keeps a stamp's number under an album filter", async () => {
  const albumId = await createAlbum(database, "Walks");
  await addTestStamp(diary, { caption: "first" });
  await addTestStamp(diary, { caption: "second", albumId });

  expect(await listNumbers("2027-03", albumId)).toEqual(["2 second"]);
});

test("advances updatedAt when the clock is behind the previous version", async () => {
  const stampId = await addTestStamp(diary);
  const { updatedAt } = await getLocalRecord(diary, "stamp", stampId);
  diary.services.clock.advanceTime(-3_600_000);

  await updateStamps(database, [stampId], { caption: "edited" });

  expect(await getLocalRecord(diary, "stamp", stampId)).toMatchObject({ updatedAt: updatedAt + 2 });
});

test("detaches stamps from a deleted album 1 ms after their previous version", async () => {
  const albumId = await createAlbum(database, "Walks");
  const stampId = await addTestStamp(diary, { albumId });
  const { updatedAt } = await getLocalRecord(diary, "stamp", stampId);
  diary.services.clock.advanceTime(60_000);

  await deleteAlbum(database, albumId);

  expect(await getLocalRecord(diary, "stamp", stampId)).toMatchObject({
    updatedAt: updatedAt + 1,
    data: { albumId: null }
  });
});

test("tombstones the wall items of a deleted stamp", async () => {
  const stampId = await addTestStamp(diary);
  const wallItemId = await addWallItem(stampId);

  await deleteStamps(database, [stampId]);

  expect(await getLocalRecord(diary, "wallItem", wallItemId)).toMatchObject({ data: null });
});

test("restores a deleted stamp with its caption", async () => {
  const stampId = await addTestStamp(diary, { caption: "Rainy walk" });
  await deleteStamps(database, [stampId]);

  await restoreStamps(database, [stampId]);

  expect(await listNumbers("2027-03")).toEqual(["1 Rainy walk"]);
});

test("does not restore a placement that arrived after the deletion", async () => {
  const stampId = await addTestStamp(diary);
  await deleteStamps(database, [stampId]);
  const wallItemId = await addWallItem(stampId);

  await restoreStamps(database, [stampId]);

  expect(await getLocalRecord(diary, "wallItem", wallItemId)).toMatchObject({ data: null });
});

test("removes a purged stamp from Recently deleted", async () => {
  const stampId = await addTestStamp(diary);
  await deleteStamps(database, [stampId]);

  await purgeStamps(database, [stampId]);

  expect(await listRecentlyDeletedStamps(database)).toEqual([]);
});

test("does not purge a live stamp", async () => {
  const stampId = await addTestStamp(diary, { caption: "kept" });

  await purgeStamps(database, [stampId]);

  expect(await listNumbers("2027-03")).toEqual(["1 kept"]);
});
