import { createStamp } from "../db/stamps";
import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { listStoredVariants, startTestWorker, syncTestDiary } from "../test/helpers/sync";
import { BOTH_VARIANTS, createSyncedPair, flushPromises } from "../test/helpers/syncPair";
import { buildPhotoPaths } from "../utils/photoPaths";

async function writeFiles({ services }, paths) {
  for (const path of Object.values(paths)) {
    await services.photoStorage.writeBytes(path, new TextEncoder().encode(path));
  }
}

/** Leaves what a process leaves that is killed between the files of `stampId` and its row. */
async function interruptSave(diary, stampId = diary.services.createId()) {
  const saving = createStamp({ ...diary.database, createId: () => stampId }, {}, async (paths) => {
    await writeFiles(diary, paths);
    throw new Error("killed");
  });
  await expect(saving).rejects.toThrow("killed");
  return stampId;
}

test("erases the files of an interrupted save", async () => {
  const diary = await createTestDiary();
  const stampId = await interruptSave(diary);

  await syncTestDiary(diary);

  expect(listStoredVariants(diary, stampId)).toEqual([]);
});

test("repeats a failed erasure at the next sync", async () => {
  const diary = await createTestDiary();
  const stampId = await interruptSave(diary);
  jest.spyOn(diary.services.photoStorage, "deleteFile").mockRejectedValueOnce(new Error("busy"));

  await syncTestDiary(diary, diary);

  expect(listStoredVariants(diary, stampId)).toEqual([]);
});

test("keeps the files of an interrupted save until a pull has completed", async () => {
  const diary = await createTestDiary();
  const stampId = await interruptSave(diary);
  diary.services.server.configure({ isOffline: true });

  await syncTestDiary(diary);

  expect(listStoredVariants(diary, stampId)).toEqual(BOTH_VARIANTS);
});

test("keeps the only copy of a photo whose row arrives by pull, as after a database restore", async () => {
  const { phone, tablet } = await createSyncedPair();
  const stampId = await addTestStamp(phone);
  jest.spyOn(phone.services.photoTransfer, "uploadFile").mockRejectedValue(new Error("offline"));
  await syncTestDiary(phone);
  await interruptSave(tablet, stampId);

  await syncTestDiary(tablet);

  expect(listStoredVariants(tablet, stampId)).toEqual(BOTH_VARIANTS);
});

test("keeps the files of a stamp that the database has lost", async () => {
  const diary = await createTestDiary();
  const stampId = diary.services.createId();
  await writeFiles(diary, buildPhotoPaths(diary.user.id, stampId));

  await syncTestDiary(diary);

  expect(listStoredVariants(diary, stampId)).toEqual(BOTH_VARIANTS);
});

test("keeps the files of a save that overlaps a sync", async () => {
  const { phone: diary } = await createSyncedPair();
  const { photoStorage } = diary.services;
  const { worker } = await startTestWorker(diary);
  await worker.waitUntilIdle();
  const { writeBytes } = photoStorage;
  jest.spyOn(photoStorage, "writeBytes").mockImplementationOnce(async (path, bytes) => {
    await writeBytes(path, bytes);
    worker.syncNow();
    await flushPromises();
  });

  const stampId = await addTestStamp(diary);

  await worker.waitUntilIdle();
  await worker.stopSync();
  expect(listStoredVariants(diary, stampId)).toEqual(BOTH_VARIANTS);
});
