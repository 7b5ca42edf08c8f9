import { millisecondsInDay } from "date-fns/constants";
import { getStamp, listStampsByMonth } from "../db/stampQueries";
import { updateStamps } from "../db/stamps";
import { addTestStamp, openTestDiary } from "../test/helpers/diary";
import { getRecordStore, getStampRow, startTestWorker, syncTestDiary } from "../test/helpers/sync";
import { createSyncedPair, flushPromises } from "../test/helpers/syncPair";
import { PULL_ROUTE, PUSH_ROUTE } from "../test/helpers/syncRequests";

let phone, tablet, server, requests, stampId, worker, sessionStore;

beforeEach(async () => {
  ({ phone, tablet, server, requests, stampId } = await createSyncedPair());
  ({ worker, sessionStore } = await startTestWorker(phone));
  await flushPromises();
});

async function editCaption({ database }, caption = "Edited") {
  await updateStamps(database, [stampId], { caption });
  await flushPromises();
}

async function editOnTablet() {
  await editCaption(tablet, "From the tablet");
  await syncTestDiary(tablet);
  await flushPromises();
}

const getSyncState = async () => (await getStampRow(phone, stampId)).sync_state;
const getCaption = async () => (await getStamp(phone.database, stampId)).caption;
const setOnline = (isOnline) => phone.services.network.setState({ isOnline, isMetered: false });

describe("live updates", () => {
  test("bring another device's edit without a timer", async () => {
    await editOnTablet();

    expect(await getCaption()).toBe("From the tablet");
  });

  test("catch up after the connection was lost", async () => {
    server.configure({ isOffline: true });
    server.configure({ isOffline: false });
    await editOnTablet();
    expect(await getCaption()).toBe("Original");

    await jest.advanceTimersByTimeAsync(6000);

    expect(await getCaption()).toBe("From the tablet");
  });

  test("pause in the background and catch up in the foreground", async () => {
    phone.services.appState.setState("background");
    await editOnTablet();
    expect(await getCaption()).toBe("Original");

    phone.services.appState.setState("active");
    await flushPromises();

    expect(await getCaption()).toBe("From the tablet");
  });

  test("leave an idle device without requests", async () => {
    const requestCount = requests.listRoutes().length;

    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(requests.listRoutes()).toHaveLength(requestCount);
  });
});

describe("states", () => {
  test("an edit made offline stays pending, and syncs on reconnection", async () => {
    setOnline(false);
    await editCaption(phone);
    expect(await getSyncState()).toBe("pending");
    expect(worker.getStatus()).toMatchObject({ phase: "offline", pendingCount: 1 });

    setOnline(true);
    await flushPromises();

    expect(worker.getStatus()).toMatchObject({ phase: "upToDate", pendingCount: 0 });
  });

  test("an unreachable server counts as offline", async () => {
    server.configure({ isOffline: true });

    await editCaption(phone);

    expect(await getSyncState()).toBe("pending");
    expect(worker.getStatus()).toMatchObject({ phase: "offline", error: null });
  });

  test("one successful push ends the offline state", async () => {
    server.configure({ isOffline: true });
    await worker.syncNow();
    server.configure({ isOffline: false });

    await editCaption(phone);

    expect(worker.getStatus().phase).toBe("upToDate");
  });

  test("a 5xx fails the row", async () => {
    server.configure({ isFailing: true });

    await editCaption(phone);

    expect(await getSyncState()).toBe("failed");
    expect(worker.getStatus()).toMatchObject({ phase: "failed", error: { status: 503 } });
  });

  test("a push fails after 15 seconds", async () => {
    server.configure({ delayMs: 60_000 });
    await editCaption(phone);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(await getSyncState()).toBe("pending");
    await jest.advanceTimersByTimeAsync(1);
    expect(await getSyncState()).toBe("failed");
  });
});

describe("retries", () => {
  beforeEach(async () => {
    server.configure({ isFailing: true });
    await editCaption(phone);
  });

  const countPushes = () => requests.listRequests(PUSH_ROUTE).length;

  test("come after 5, 10 and 20 seconds, plus jitter", async () => {
    await jest.advanceTimersByTimeAsync(4999);
    expect(countPushes()).toBe(1);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(countPushes()).toBe(3);
    await jest.advanceTimersByTimeAsync(7001);
    expect(countPushes()).toBe(4);
  });

  test.each([
    ["reconnecting", () => [false, true].forEach(setOnline)],
    ["foregrounding", () => phone.services.appState.setState("active")],
    ["Sync now", () => worker.syncNow()]
  ])("start again from 5 seconds after %s", async (_, resetDelay) => {
    await jest.advanceTimersByTimeAsync(3_600_000);
    resetDelay();
    await flushPromises();
    server.configure({ isFailing: false });

    await jest.advanceTimersByTimeAsync(6000);

    expect(await getSyncState()).toBe("synced");
  });
});

describe("the account", () => {
  test("receives a setting that was changed offline", async () => {
    setOnline(false);
    await sessionStore.updateUser({ locationPostmark: true });

    setOnline(true);
    await flushPromises();

    expect(server.getAccount(phone.user.authSubject).user.locationPostmark).toBe(true);
  });

  test("publishes no new session state when it is unchanged", async () => {
    const previousState = sessionStore.getState();

    await worker.syncNow();

    expect(sessionStore.getState()).toBe(previousState);
  });

  test("gets a new token after a day", async () => {
    const { clock, tokenStorage } = phone.services;
    const previousToken = await tokenStorage.getToken();
    clock.advanceTime(millisecondsInDay);

    await worker.syncNow();

    expect(await tokenStorage.getToken()).not.toBe(previousToken);
  });
});

describe("the end of a session", () => {
  const signInAgain = (email) => openTestDiary(phone.services, server.signIn(email));

  test("by a 401 pauses sync until sign-in", async () => {
    server.configure({ isUnauthorized: true });
    await editCaption(phone);
    await jest.advanceTimersByTimeAsync(millisecondsInDay);
    expect(worker.getStatus().phase).toBe("signInNeeded");
    expect(requests.listRequests(PUSH_ROUTE)).toHaveLength(1);
    expect(await getSyncState()).toBe("pending");

    server.configure({ isUnauthorized: false });
    await syncTestDiary(await signInAgain(phone.user.authSubject));

    expect(await getSyncState()).toBe("synced");
  });

  test("by deletion on another device reaches this one through the socket", async () => {
    const authorization = `Bearer ${await tablet.services.tokenStorage.getToken()}`;

    await server.sendRequest({ method: "DELETE", path: "/account", authorization });
    await flushPromises();

    expect(sessionStore.getState().status).toBe("refused");
  });

  test("cancels a pull, and writes nothing afterwards", async () => {
    const heldPull = requests.holdResponse(PULL_ROUTE);
    await editOnTablet();
    const deliverPull = await heldPull;

    await worker.stopSync();
    deliverPull();
    await flushPromises();

    expect(await getCaption()).toBe("Original");
    expect(jest.getTimerCount()).toBe(0);
  });

  test("keeps a second account apart from the first one's unsynced stamps", async () => {
    await worker.stopSync();
    await addTestStamp(phone);
    await sessionStore.signOut();
    const secondDiary = await signInAgain("alex@example.com");

    await syncTestDiary(secondDiary);

    expect(getRecordStore(secondDiary).listRecords()).toEqual([]);
    expect(await listStampsByMonth(secondDiary.database, "2027-03")).toEqual([]);
  });

  test("keeps unsynced stamps for the next sign-in", async () => {
    await worker.stopSync();
    await addTestStamp(phone);
    await sessionStore.signOut();

    await syncTestDiary(await signInAgain(phone.user.authSubject));

    expect(getRecordStore(phone).countPhotos()).toBe(2);
  });

  test("can be undone by starting sync again", async () => {
    await worker.stopSync();
    await editCaption(phone);

    await worker.startSync();
    await worker.waitUntilIdle();

    expect(await getSyncState()).toBe("synced");
  });
});
