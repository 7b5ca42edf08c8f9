import { createTestClock } from "../test/services/deviceState";
import { createTestBiometrics } from "../test/services/testBiometrics";
import { createAppLockStore } from "./appLockStore";

let biometrics;
let clock;

beforeEach(() => {
  biometrics = createTestBiometrics();
  clock = createTestClock("2027-03-14T10:00:00");
});

async function createUnlockedStore() {
  const store = createAppLockStore({ biometrics, clock }, true);
  await store.unlockDiary();
  biometrics.authenticate.mockResolvedValue(false);
  return store;
}

/** Follows Android's order: the camera's result arrives before the app is active again. */
async function runCameraTask(store, durationMs) {
  await store.runWithoutLocking(async () => {
    store.handleAppState("background");
    clock.advanceTime(durationMs);
  });
  store.handleAppState("active");
}

test("never locks while it is off", () => {
  const store = createAppLockStore({ biometrics, clock }, false);

  store.handleAppState("background");

  expect(store.getState().isLocked).toBe(false);
});

test("stays locked when authentication fails", async () => {
  biometrics.authenticate.mockResolvedValue(false);
  const store = createAppLockStore({ biometrics, clock }, true);

  await store.unlockDiary();

  expect(store.getState().isLocked).toBe(true);
});

test("stays locked when the system prompt rejects", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  biometrics.authenticate.mockRejectedValue(new Error("activity is unavailable"));
  const store = createAppLockStore({ biometrics, clock }, true);

  await store.unlockDiary();

  expect(store.getState().isLocked).toBe(true);
});

test("unlocks when the phone no longer has a passcode", async () => {
  biometrics.getMethod.mockResolvedValue(null);
  biometrics.authenticate.mockResolvedValue(false);
  const store = createAppLockStore({ biometrics, clock }, true);

  await store.unlockDiary();

  expect(store.getState().isLocked).toBe(false);
});

test("locks when the app goes to the background", async () => {
  const store = await createUnlockedStore();

  store.handleAppState("background");

  expect(store.getState().isLocked).toBe(true);
});

test("covers the diary without locking it while the app is inactive", async () => {
  const store = await createUnlockedStore();

  store.handleAppState("inactive");

  expect(store.getState()).toMatchObject({ isLocked: false, isObscured: true });
});

test("stays unlocked after ten minutes in the camera", async () => {
  const store = await createUnlockedStore();

  await runCameraTask(store, 600_000);

  expect(store.getState().isLocked).toBe(false);
});

test("locks after more than ten minutes in the camera", async () => {
  const store = await createUnlockedStore();

  await runCameraTask(store, 600_001);

  expect(store.getState().isLocked).toBe(true);
});

test("locks when the clock was set back while the camera was open", async () => {
  const store = await createUnlockedStore();

  await runCameraTask(store, -3_600_000);

  expect(store.getState().isLocked).toBe(true);
});

test("does not prompt again after the user cancels Android's passcode screen", async () => {
  const store = createAppLockStore({ biometrics, clock }, true);
  biometrics.authenticate.mockImplementation(async () => {
    store.handleAppState("background");
    return false;
  });
  await store.unlockDiary();
  biometrics.getMethod.mockClear();

  store.handleAppState("active");

  expect(biometrics.getMethod).not.toHaveBeenCalled();
});

test("defers a system screen until the diary is unlocked", async () => {
  const store = createAppLockStore({ biometrics, clock }, true);

  const lockStateAtOpening = store.runWithoutLocking(async () => store.getState().isLocked);
  await store.unlockDiary();

  expect(await lockStateAtOpening).toBe(false);
});
