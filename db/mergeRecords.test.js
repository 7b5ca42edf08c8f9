import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { listDiaryRecords, listStampIdsDeletedSince, mergeRecords } from "./mergeRecords";
import { getSignatureStrokes, saveSignature } from "./signature";
import { getStamp } from "./stampQueries";
import { deleteStamps, purgeStamps, updateStamps } from "./stamps";

async function writeBothFiles(photoStorage, paths) {
  for (const path of Object.values(paths)) {
    await photoStorage.writeBytes(path, new Uint8Array([1]));
  }
}

function mergeInto({ database, services: { photoStorage } }, records, options) {
  const storePhotos = (stampId, paths) => writeBothFiles(photoStorage, paths);
  return mergeRecords(database, photoStorage, { records, storePhotos, ...options });
}

async function createDiaryWithStamp() {
  const diary = await createTestDiary();
  const stampId = await addTestStamp(diary, { caption: "Rainy walk" });
  return { diary, stampId, records: await listDiaryRecords(diary.database) };
}

test("adds an unknown stamp as pending, with its files", async () => {
  const { stampId, records } = await createDiaryWithStamp();
  const target = await createTestDiary();

  await mergeInto(target, records);

  expect(await target.database.getRow("SELECT * FROM stamps")).toMatchObject({
    caption: "Rainy walk",
    sync_state: "pending",
    photo_local_uri: `diaries/${target.user.id}/photos/${stampId}.jpg`,
    thumbnail_local_uri: `diaries/${target.user.id}/thumbnails/${stampId}.jpg`
  });
});

test("keeps a local copy that is newer", async () => {
  const { diary, stampId, records } = await createDiaryWithStamp();
  await updateStamps(diary.database, [stampId], { caption: "Sunny walk" });

  await mergeInto(diary, records);

  expect((await getStamp(diary.database, stampId)).caption).toBe("Sunny walk");
});

test("replaces a local copy that is older", async () => {
  const { diary, stampId, records } = await createDiaryWithStamp();
  const target = await createTestDiary();
  await mergeInto(target, records);
  await updateStamps(diary.database, [stampId], { caption: "Sunny walk" });

  await mergeInto(target, await listDiaryRecords(diary.database));

  expect((await getStamp(target.database, stampId)).caption).toBe("Sunny walk");
});

test("gives the signature the id of the account", async () => {
  const source = await createTestDiary();
  const target = await createTestDiary();
  const strokes = [[{ x: 0.5, y: 0.5, t: 0 }]];
  await saveSignature(source.database, strokes);

  await mergeInto(target, await listDiaryRecords(source.database));

  expect(await getSignatureStrokes(target.database)).toEqual(strokes);
});

test("never purges a stamp", async () => {
  const { diary, stampId, records } = await createDiaryWithStamp();
  const updatedAt = records[0].updatedAt + 1000;

  await mergeInto(diary, [{ ...records[0], updatedAt, deletedAt: updatedAt, data: null }]);

  expect(await getStamp(diary.database, stampId)).not.toBeNull();
});

test("clears the remote key of a purged stamp that it restores", async () => {
  const { diary, stampId, records } = await createDiaryWithStamp();
  const { database } = diary;
  await database.write(({ execute }) => execute("UPDATE stamps SET photo_remote_key = 'key'"));
  await deleteStamps(database, [stampId]);
  await purgeStamps(database, [stampId]);
  const restoredStampIds = await listStampIdsDeletedSince(database, records);

  await mergeInto(diary, records, { restoredStampIds });

  expect(await getStamp(database, stampId)).toMatchObject({ photoRemoteKey: null });
});

test("leaves no row and no file when storing a photo fails", async () => {
  const { records } = await createDiaryWithStamp();
  const target = await createTestDiary();
  const { photoStorage } = target.services;
  async function storePhotos(stampId, paths) {
    await writeBothFiles(photoStorage, paths);
    throw new Error("disk full");
  }

  await expect(mergeInto(target, records, { storePhotos })).rejects.toThrow("disk full");

  expect(photoStorage.files.size).toBe(0);
  expect(await listDiaryRecords(target.database)).toEqual([]);
});
