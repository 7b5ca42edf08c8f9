import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { createAlbum, deleteAlbum, listAlbums, renameAlbum } from "../db/albums";
import { getStamp, listRecentlyDeletedStamps } from "../db/stampQueries";
import { deleteStamps, restoreStamps, updateStamps } from "../db/stamps";
import { addStampsToWall, createWall, deleteWall, listWallItems } from "../db/walls";
import { addTestStamp } from "../test/helpers/diary";
import {
  getLocalRecord,
  getRecordStore,
  listStoredVariants,
  purgeOnServer,
  syncTestDiary
} from "../test/helpers/sync";
import { BOTH_VARIANTS, createSyncedPair } from "../test/helpers/syncPair";

let phone, tablet, stampId;

beforeEach(async () => {
  ({ phone, tablet, stampId } = await createSyncedPair());
});

function editCaption({ database, services }, caption, clockOffsetMs = 0) {
  services.clock.advanceTime(clockOffsetMs);
  return updateStamps(database, [stampId], { caption });
}

function readBothDevices(read) {
  return Promise.all([phone, tablet].map(({ database }) => read(database)));
}

const listCaptions = () =>
  readBothDevices(async (database) => (await getStamp(database, stampId))?.caption);

describe("the latest updatedAt", () => {
  test.each([
    ["first", () => [tablet, phone, tablet]],
    ["last", () => [phone, tablet, phone]]
  ])("wins when it is pushed %s", async (_, listSyncOrder) => {
    await editCaption(phone, "Earlier", 5000);
    await editCaption(tablet, "Later", 9000);

    await syncTestDiary(...listSyncOrder());

    expect(await listCaptions()).toEqual(["Later", "Later"]);
  });

  test("wins as a tombstone", async () => {
    await editCaption(phone, "Earlier", 5000);
    tablet.services.clock.advanceTime(9000);
    await deleteStamps(tablet.database, [stampId]);

    await syncTestDiary(phone, tablet, phone);

    expect(await listCaptions()).toEqual([undefined, undefined]);
  });

  test("wins over a tombstone", async () => {
    await deleteStamps(phone.database, [stampId]);
    await editCaption(tablet, "Later", 9000);

    await syncTestDiary(phone, tablet, phone);

    expect(await listCaptions()).toEqual(["Later", "Later"]);
  });

  test.each([
    ["an hour slow", -millisecondsInHour],
    ["a year fast", 365 * millisecondsInDay]
  ])("belongs to each new edit when one clock is %s", async (_, clockOffsetMs) => {
    await editCaption(tablet, "Skewed", clockOffsetMs);
    await syncTestDiary(tablet, phone);
    expect(await listCaptions()).toEqual(["Skewed", "Skewed"]);

    await editCaption(phone, "Correct");
    await syncTestDiary(phone, tablet);

    expect(await listCaptions()).toEqual(["Correct", "Correct"]);
  });
});

describe("a tie", () => {
  test("resolves to the server's copy", async () => {
    await editCaption(phone, "Pushed first", -millisecondsInHour);
    await editCaption(tablet, "Pushed second", -millisecondsInHour);

    const status = await syncTestDiary(phone, tablet);

    expect(await listCaptions()).toEqual(["Pushed first", "Pushed first"]);
    expect(status).toMatchObject({ phase: "upToDate", pendingCount: 0 });
  });

  test("resolves to the server's purged copy", async () => {
    await deleteStamps(phone.database, [stampId]);
    await syncTestDiary(phone);

    purgeOnServer(phone, stampId);
    await syncTestDiary(phone);

    expect(await listRecentlyDeletedStamps(phone.database)).toEqual([]);
  });

  test("resolves to the device's purged copy", async () => {
    await deleteStamps(phone.database, [stampId]);
    await syncTestDiary(phone);
    const restoreBackup = getRecordStore(phone).createBackup();
    purgeOnServer(phone, stampId);
    await syncTestDiary(phone);

    restoreBackup();
    await syncTestDiary(phone);

    expect(getRecordStore(phone).listRecords()).toMatchObject([{ data: null }]);
    expect(getRecordStore(phone).countPhotos()).toBe(0);
  });
});

describe("a cascade", () => {
  let albumId;
  let wallId;

  beforeEach(async () => {
    albumId = await createAlbum(phone.database, "Trips");
    wallId = await createWall(phone.database, "Spring");
    await updateStamps(phone.database, [stampId], { albumId });
    await syncTestDiary(phone, tablet);
  });

  const listWallItemsOnBoth = () => readBothDevices((database) => listWallItems(database, wallId));

  test("of an album loses to an earlier edit of its stamp, which reads as no album", async () => {
    await editCaption(tablet, "Edited", -millisecondsInHour);
    phone.services.clock.advanceTime(millisecondsInHour);
    await deleteAlbum(phone.database, albumId);

    await syncTestDiary(phone, tablet, phone);

    const expectedStamp = { caption: "Edited", albumId: null };
    expect(await readBothDevices((database) => getStamp(database, stampId))).toMatchObject([
      expectedStamp,
      expectedStamp
    ]);
  });

  test("tombstones a wall's items on the other device", async () => {
    await addStampsToWall(phone.database, wallId, [stampId]);
    await syncTestDiary(phone, tablet);
    const [{ id: itemId }] = await listWallItems(tablet.database, wallId);

    await deleteWall(phone.database, wallId);
    await syncTestDiary(phone, tablet);

    expect(await getLocalRecord(tablet, "wallItem", itemId)).toMatchObject({ data: null });
  });

  test("leaves no empty frame for a stamp that another device placed meanwhile", async () => {
    await deleteStamps(phone.database, [stampId]);
    await addStampsToWall(tablet.database, wallId, [stampId]);

    await syncTestDiary(phone, tablet, phone);

    expect(await listWallItemsOnBoth()).toEqual([[], []]);
  });

  test("does not put a restored stamp back on a wall", async () => {
    await deleteStamps(phone.database, [stampId]);
    await addStampsToWall(tablet.database, wallId, [stampId]);
    await syncTestDiary(phone, tablet, phone);

    await restoreStamps(phone.database, [stampId]);
    await syncTestDiary(phone, tablet);

    expect(await listWallItemsOnBoth()).toEqual([[], []]);
  });
});

test("a device that returns after months keeps deletions and uploads its own stamps", async () => {
  const albumId = await createAlbum(phone.database, "Trips");
  await syncTestDiary(phone, tablet);
  await renameAlbum(tablet.database, albumId, "Travel");
  const offlineStampId = await addTestStamp(tablet);
  phone.services.clock.advanceTime(90 * millisecondsInDay);
  await deleteAlbum(phone.database, albumId);
  await deleteStamps(phone.database, [stampId]);
  await syncTestDiary(phone);
  purgeOnServer(phone, stampId);

  await syncTestDiary(tablet, phone);

  expect(await listCaptions()).toEqual([undefined, undefined]);
  expect(await readBothDevices(listAlbums)).toEqual([[], []]);
  expect(listStoredVariants(phone, offlineStampId)).toEqual(BOTH_VARIANTS);
});
