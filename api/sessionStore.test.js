import { millisecondsInDay } from "date-fns/constants";
import { listStampsByIds } from "../db/stampQueries";
import { addTestStamp, createTestDiary, openTestDiary } from "../test/helpers/diary";
import { listStoredData, NO_STORED_DATA } from "../test/helpers/storedData";
import { createSessionStore } from "./sessionStore";

async function launchStore(services) {
  const store = createSessionStore(services);
  await store.restoreSession();
  return store;
}

/** Returns a test diary with one stamp, and the `store` of its restored session. */
async function createSignedInPhone() {
  const diary = await createTestDiary();
  const stampId = await addTestStamp(diary);
  return { ...diary, stampId, store: await launchStore(diary.services) };
}

describe("restoring", () => {
  test("starts the cached session while the server is unreachable", async () => {
    const { services, user } = await createTestDiary();
    services.server.configure({ isOffline: true });

    const store = await launchStore(services);

    expect(store.getState()).toMatchObject({ status: "signedIn", user });
  });

  test("starts the cached session while storage is full", async () => {
    const { services, user } = await createTestDiary();
    jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));

    const store = await launchStore(services);

    expect(store.getState()).toMatchObject({ status: "signedIn", user });
  });

  test("discards a token that survived an uninstall without its user", async () => {
    const { services } = await createTestDiary();
    await services.keyValueStorage.multiRemove(await services.keyValueStorage.getAllKeys());

    const store = await launchStore(services);

    expect(store.getState().status).toBe("signedOut");
    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});

describe("syncing the account", () => {
  test("ends the session on a refused token and keeps the diary", async () => {
    const { services, store, database, stampId } = await createSignedInPhone();
    services.server.configure({ isUnauthorized: true });

    await expect(store.syncAccount()).rejects.toMatchObject({ status: 401 });

    expect(store.getState().status).toBe("refused");
    expect(await listStampsByIds(database, [stampId])).toHaveLength(1);
    expect(services.photoStorage.files.size).toBe(2);
  });

  test("sends a change made offline after a relaunch", async () => {
    const { services, store, user } = await createSignedInPhone();
    services.server.configure({ isOffline: true });
    await store.updateUser({ locationPostmark: true });
    await expect(store.syncAccount()).rejects.toMatchObject({ code: "network_error" });
    services.server.configure({ isOffline: false });

    await (await launchStore(services)).syncAccount();

    expect(services.server.getAccount(user.authSubject).user.locationPostmark).toBe(true);
  });

  test("keeps a change made while a request is in flight", async () => {
    const { store } = await createSignedInPhone();
    const syncing = store.syncAccount();

    await Promise.all([store.updateUser({ locationPostmark: true }), syncing]);

    expect(store.getState().user.locationPostmark).toBe(true);
  });

  test.each([
    [millisecondsInDay - 1, false],
    [millisecondsInDay, true]
  ])("%i ms after a refresh, replacing the token is %s", async (elapsedMs, isReplaced) => {
    const { services, store } = await createSignedInPhone();
    await store.syncAccount();
    const token = await services.tokenStorage.getToken();
    services.clock.advanceTime(elapsedMs);

    await store.syncAccount();

    expect((await services.tokenStorage.getToken()) !== token).toBe(isReplaced);
  });
});

describe("signing out", () => {
  test("works offline and keeps the diary", async () => {
    const { services, store } = await createSignedInPhone();
    services.server.configure({ isOffline: true });

    await store.signOut();

    expect((await launchStore(services)).getState().status).toBe("signedOut");
    expect(services.photoStorage.files.size).toBe(2);
  });

  test("revokes the token on the server", async () => {
    const { store } = await createSignedInPhone();
    const { apiClient } = store.getState();

    await store.signOut();

    await expect(apiClient.sendRequest({ url: "/account" })).rejects.toMatchObject({ status: 401 });
  });

  test("does not send the first account's pending changes for a second account", async () => {
    const { services, store } = await createSignedInPhone();
    await store.updateUser({ locationPostmark: true });
    await store.signOut();
    await openTestDiary(services, services.server.signIn("alex@example.com"));

    await (await launchStore(services)).syncAccount();

    expect(services.server.getAccount("alex@example.com").user.locationPostmark).toBe(false);
  });
});

describe("deleting the account", () => {
  afterEach(() => jest.restoreAllMocks());

  test("erases every row, file, setting and token", async () => {
    const { services, store, database } = await createSignedInPhone();

    await store.deleteAccount(database);

    expect(await listStoredData(services)).toEqual(NO_STORED_DATA);
  });

  test("erases the temporary photos of any age", async () => {
    const { services, store, database } = await createSignedInPhone();
    const deletePhotos = jest.spyOn(services.photoStorage, "deleteTemporaryPhotosBefore");

    await store.deleteAccount(database);

    expect(deletePhotos).toHaveBeenCalledWith(Infinity);
  });

  test("erases an earlier diary of the same address too", async () => {
    const { services, store, user, database } = await createSignedInPhone();
    await openTestDiary(services, { token: "earlier", user: { ...user, id: services.createId() } });

    await store.deleteAccount(database);

    expect(await listStoredData(services)).toEqual(NO_STORED_DATA);
  });

  test("keeps another account's diary", async () => {
    const { services, store, database } = await createSignedInPhone();
    const otherDiary = await openTestDiary(services, services.server.signIn("alex@example.com"));
    await addTestStamp(otherDiary);

    await store.deleteAccount(database);

    expect(services.photoStorage.files.size).toBe(2);
    expect(services.sqlite.listDatabaseNames()).toEqual([`diary-${otherDiary.user.id}.db`]);
  });

  test.each(["isOffline", "isFailing"])("erases nothing when the server %s", async (mode) => {
    const { services, store, database } = await createSignedInPhone();
    const storedData = await listStoredData(services);
    services.server.configure({ [mode]: true });

    await expect(store.deleteAccount(database)).rejects.toMatchObject({ name: "ApiError" });

    expect(await listStoredData(services)).toEqual(storedData);
  });

  test("completes a failed erasure at the next launch", async () => {
    const { services, store, database } = await createSignedInPhone();
    jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(services.photoStorage, "deleteDirectory").mockRejectedValueOnce(new Error("busy"));
    await store.deleteAccount(database);
    expect(services.photoStorage.files.size).toBe(2);

    await launchStore(services);

    expect(await listStoredData(services)).toEqual(NO_STORED_DATA);
  });

  test("completes at the next launch an erasure that stopped before the token", async () => {
    const { services, store, database } = await createSignedInPhone();
    jest.spyOn(services.tokenStorage, "removeToken").mockRejectedValueOnce(new Error("locked"));
    await expect(store.deleteAccount(database)).rejects.toThrow("locked");

    await launchStore(services);

    expect(await listStoredData(services)).toEqual(NO_STORED_DATA);
  });
});
