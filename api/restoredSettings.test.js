import { addTestDevice, createTestDiary, openTestDiary } from "../test/helpers/diary";
import { startTestWorker, syncTestDiary } from "../test/helpers/sync";

const getServerUser = ({ services, user }) => services.server.getAccount(user.authSubject).user;

async function changeSettings(diary, changes) {
  const { worker, sessionStore } = await startTestWorker(diary);
  await sessionStore.updateUser(changes);
  await worker.syncNow();
  await worker.stopSync();
}

/** Returns a diary that synced `changes`, after the server was restored to `backedUpSettings`. */
async function createRestoredDiary(backedUpSettings, changes) {
  const phone = await createTestDiary(backedUpSettings);
  const restoreBackup = phone.services.server.createBackup(phone.user);
  await changeSettings(phone, changes);
  restoreBackup();
  return phone;
}

test.each([
  ["locationPostmark", false],
  ["onboardingDone", true]
])("a device sets %s to %s again on a restored server", async (field, value) => {
  const phone = await createRestoredDiary({ [field]: !value }, { [field]: value });

  await syncTestDiary(phone);

  expect(getServerUser(phone)[field]).toBe(value);
});

test("a device never publishes the settings of the backup", async () => {
  const phone = await createRestoredDiary({ locationPostmark: true }, { locationPostmark: false });
  const { worker, sessionStore } = await startTestWorker(phone);
  const values = new Set();
  sessionStore.subscribe(() => values.add(sessionStore.getState().user.locationPostmark));

  await worker.waitUntilIdle();
  await worker.stopSync();

  expect(values).toEqual(new Set([false]));
});

test("a device that had to sign in again still turns locationPostmark off", async () => {
  const phone = await createRestoredDiary({ locationPostmark: true }, { locationPostmark: false });
  const { services, user } = phone;

  await syncTestDiary(await openTestDiary(services, services.server.signIn(user.authSubject)));

  expect(getServerUser(phone).locationPostmark).toBe(false);
});

test("a device with an outdated copy does not turn locationPostmark on", async () => {
  const phone = await createTestDiary({ locationPostmark: true });
  const tablet = await addTestDevice(phone);
  await syncTestDiary(tablet);
  await changeSettings(phone, { locationPostmark: false });
  phone.services.server.createBackup(phone.user)();

  await syncTestDiary(tablet);

  expect(getServerUser(phone).locationPostmark).toBe(false);
});

test("a change that was pending during the restore wins", async () => {
  const phone = await createRestoredDiary({ locationPostmark: true }, { locationPostmark: false });
  phone.services.network.setState({ isOnline: false, isMetered: false });
  await changeSettings(phone, { locationPostmark: true });
  phone.services.network.setState({ isOnline: true, isMetered: false });

  await syncTestDiary(phone);

  expect(getServerUser(phone).locationPostmark).toBe(true);
});

test("a device accepts another device's change once it has sent its settings", async () => {
  const phone = await createRestoredDiary({ locationPostmark: true }, { locationPostmark: false });
  await syncTestDiary(phone);
  await changeSettings(await addTestDevice(phone), { locationPostmark: true });

  await syncTestDiary(phone);

  expect(getServerUser(phone).locationPostmark).toBe(true);
});
