import { createAccountStorage } from "../db/accountStorage";
import { createAlbum, listAlbums } from "../db/albums";
import { buildDatabaseName, openDatabase } from "../db/database";
import { getStamp } from "../db/stampQueries";
import { updateStamps } from "../db/stamps";
import { buildWireRecord } from "../test/contract/wireFixtures";
import { addTestDevice, addTestStamp } from "../test/helpers/diary";
import {
  getRecordStore,
  getStampRow,
  listStoredVariants,
  startTestWorker,
  syncTestDiary
} from "../test/helpers/sync";
import { BOTH_VARIANTS, createSyncedPair, flushPromises } from "../test/helpers/syncPair";
import { PULL_ROUTE, PUSH_ROUTE, UPLOAD_ROUTE } from "../test/helpers/syncRequests";

let phone, tablet, requests, stampId;

beforeEach(async () => {
  ({ phone, tablet, requests, stampId } = await createSyncedPair());
});

function getAccountStorage({ services, user }) {
  return createAccountStorage(services.keyValueStorage, user.id);
}

function addServerAlbums(count) {
  for (let index = 0; index < count; index += 1) {
    getRecordStore(phone).pushRecords([buildWireRecord("album")]);
  }
}

const countFullPulls = () =>
  requests.listRequests(PULL_ROUTE).filter(({ query }) => !query.since).length;

describe("the cursor", () => {
  test("resumes after a restart", async () => {
    await syncTestDiary(phone);

    expect(countFullPulls()).toBe(0);
  });

  test("advances through every page", async () => {
    addServerAlbums(1100);

    await syncTestDiary(phone);

    expect(await listAlbums(phone.database)).toHaveLength(1100);
  });

  test("does not advance when its page fails to commit", async () => {
    addServerAlbums(1);
    const failingDatabase = { ...phone.database, write: () => Promise.reject(new Error("full")) };
    const failedStatus = await syncTestDiary({ ...phone, database: failingDatabase });

    await syncTestDiary(phone);

    expect(failedStatus.phase).toBe("failed");
    expect(await listAlbums(phone.database)).toHaveLength(1);
  });

  test("can replay a page without undoing a later edit", async () => {
    const staleCursor = await getAccountStorage(phone).getValue("syncCursor");
    await updateStamps(phone.database, [stampId], { caption: "Second" });
    await syncTestDiary(phone);
    await updateStamps(phone.database, [stampId], { caption: "Third" });

    await getAccountStorage(phone).setValue("syncCursor", staleCursor);
    await syncTestDiary(phone);

    expect((await getStamp(phone.database, stampId)).caption).toBe("Third");
    expect(countFullPulls()).toBe(0);
  });

  test("is rebuilt when lost, without sending anything that the server has", async () => {
    await getAccountStorage(phone).removeAllValues();

    const status = await syncTestDiary(phone);

    expect(status).toMatchObject({ phase: "upToDate", pendingCount: 0 });
    expect(new Set(requests.listRoutes())).toEqual(new Set([PULL_ROUTE]));
  });

  test("is ignored when the database has been deleted", async () => {
    const { services, user } = phone;
    await services.sqlite.deleteDatabaseAsync(buildDatabaseName(user.id));
    const database = await openDatabase(services, user.id);

    await syncTestDiary({ ...phone, database });

    expect(await getStamp(database, stampId)).toMatchObject({ caption: "Original" });
  });

  test("is ignored when the database has lost its last page", async () => {
    addServerAlbums(1);
    await syncTestDiary(phone);
    await phone.database.write(async ({ execute }) => {
      await execute("DELETE FROM albums");
      await execute("UPDATE sync_checkpoint SET page_count = page_count - 1");
    });

    await syncTestDiary(phone);

    expect(await listAlbums(phone.database)).toHaveLength(1);
  });
});

describe("a first sync", () => {
  test("shows each page as it arrives, and ends with the last", async () => {
    addServerAlbums(600);
    const newPhone = await addTestDevice(phone);
    requests.overrideResponse(PULL_ROUTE, (request, sendRequest) => sendRequest(request));
    const heldLastPage = requests.holdResponse(PULL_ROUTE);
    const { worker } = await startTestWorker(newPhone);
    const deliverLastPage = await heldLastPage;
    await flushPromises();
    expect(await listAlbums(newPhone.database)).toHaveLength(499);
    expect(worker.getStatus()).toMatchObject({ phase: "syncing", isFirstSync: true });

    deliverLastPage();
    await worker.waitUntilIdle();

    expect(worker.getStatus()).toMatchObject({ phase: "upToDate", isFirstSync: false });
  });

  test("is not reported again after an offline restart", async () => {
    phone.services.network.setState({ isOnline: false, isMetered: false });

    expect(await syncTestDiary(phone)).toMatchObject({
      isFirstSync: false,
      lastSyncedAt: phone.services.clock.now()
    });
  });
});

describe("after the server is restored", () => {
  let lostStampId;

  beforeEach(async () => {
    addServerAlbums(600);
    const restoreBackup = getRecordStore(phone).createBackup();
    lostStampId = await addTestStamp(phone);
    await updateStamps(phone.database, [stampId], { caption: "Newer than the backup" });
    await syncTestDiary(phone);
    restoreBackup();
  });

  test("a device re-uploads the records and photos that the backup lacks", async () => {
    await syncTestDiary(phone, tablet);

    expect((await getStamp(tablet.database, stampId)).caption).toBe("Newer than the backup");
    expect(listStoredVariants(tablet, lostStampId)).toEqual(BOTH_VARIANTS);
  });

  test("a device sends only what the backup lacks", async () => {
    await syncTestDiary(phone);

    const { records } = JSON.parse(requests.listRequests(PUSH_ROUTE).at(-1).json);
    expect(new Set(records.map(({ id }) => id))).toEqual(new Set([stampId, lostStampId]));
    expect(requests.listRequests(UPLOAD_ROUTE).map(({ upload }) => upload.stampId)).toEqual([
      lostStampId,
      lostStampId
    ]);
  });

  test("a device that restarts during the full pull finishes it before it pushes", async () => {
    const passRequest = (request, sendRequest) => sendRequest(request);
    requests.overrideResponse(PULL_ROUTE, passRequest);
    requests.overrideResponse(PULL_ROUTE, passRequest);
    const heldLastPage = requests.holdResponse(PULL_ROUTE);
    const { worker } = await startTestWorker(phone);
    await heldLastPage;
    await flushPromises();
    await worker.stopSync();
    expect(await getStampRow(phone, lostStampId)).toMatchObject({
      sync_state: "pending",
      photo_remote_key: null
    });
    const previousRouteCount = requests.listRoutes().length;

    const status = await syncTestDiary(phone);

    expect(requests.listRoutes()[previousRouteCount]).toBe(PULL_ROUTE);
    expect(status.pendingCount).toBe(0);
    expect(getRecordStore(phone).countPhotos()).toBe(2);
  });

  test("a record that was pushed before the 410 stays on the server", async () => {
    const albumId = await createAlbum(phone.database, "Made after the restore");

    await syncTestDiary(phone, tablet);

    expect(await listAlbums(tablet.database)).toContainEqual(
      expect.objectContaining({ id: albumId })
    );
  });
});

test("pulling back its own push does not write to the table again", async () => {
  await createAlbum(phone.database, "Trips");
  const handleWrite = jest.fn();
  phone.database.subscribe(handleWrite);

  await syncTestDiary(phone);

  expect(handleWrite).toHaveBeenCalledTimes(1);
});
