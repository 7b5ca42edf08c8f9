import { screen, waitFor } from "@testing-library/react-native";
import { deleteStamps } from "../../db/stamps";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";
import { listStoredData, NO_STORED_DATA } from "../helpers/storedData";

/** Opens Settings on a diary with one unsynced stamp. `serverModes` configure the server. */
async function openSettings(serverModes = {}) {
  const diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Rainy walk" });
  diary.services.server.configure(serverModes);
  renderApp(diary.services, "/settings");
  return diary.services;
}

const getServerAccount = ({ server }) => server.getAccount("sam@example.com");

test("shows the address and the membership with its date", async () => {
  await openSettings();

  const name = "sam@example.com, Yearly member until 13 March 2028";
  expect(await findButton(name)).toBeOnTheScreen();
});

test("restores the membership", async () => {
  await openSettings();

  await pressControl("Membership");
  await pressControl("Restore");

  expect(await screen.findByText("Your membership is restored.")).toBeOnTheScreen();
});

test("counts the stamps in Recently deleted", async () => {
  const diary = await createTestDiary();
  await addTestStamp(diary);
  await deleteStamps(diary.database, [await addTestStamp(diary), await addTestStamp(diary)]);

  renderApp(diary.services, "/settings");

  expect(await findButton("Recently deleted, 2")).toBeOnTheScreen();
});

test.each([
  "Daily reminder",
  "Recently deleted",
  "Export and import",
  "Privacy",
  "Terms",
  "Credits"
])("opens %s", async (name) => {
  await openSettings();

  await pressControl(new RegExp(`^${name}`));

  expect(await findHeading(name)).toBeOnTheScreen();
});

describe("City on postmarks", () => {
  test("switches on and reaches the server", async () => {
    const services = await openSettings();

    await pressControl("City on postmarks", "switch");

    expect(screen.getByRole("switch", { name: "City on postmarks" })).toBeChecked();
    await waitFor(() => expect(getServerAccount(services).user.locationPostmark).toBe(true));
  });

  test("reports a change that cannot be stored", async () => {
    const services = await openSettings({ isOffline: true });
    await screen.findByRole("switch", { name: "City on postmarks" });
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    services.keyValueStorage.setItem = () => Promise.reject(new Error("disk full"));

    await pressControl("City on postmarks", "switch");

    expect(await screen.findByText(/We couldn’t save that change/)).toBeOnTheScreen();
  });

  test("stays off and explains a denied permission", async () => {
    const services = await openSettings();
    services.location.requestPermission.mockResolvedValue(false);

    await pressControl("City on postmarks", "switch");
    await pressControl("Open Settings");

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
    expect(screen.getByRole("switch", { name: "City on postmarks" })).not.toBeChecked();
  });
});

describe("Sync", () => {
  test("shows the waiting changes while offline", async () => {
    await openSettings({ isOffline: true });

    await pressControl("Sync, Offline");

    expect(await screen.findByLabelText("Changes to send, 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photos to upload, 1")).toBeOnTheScreen();
  });

  test("uploads pending changes after the membership has expired", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary);
    diary.services.billing.configure({ status: "expired" });

    renderApp(diary.services, "/settings");

    await findButton(/Membership ended/);
    await waitFor(() => expect(getServerAccount(diary.services).recordStore.countPhotos()).toBe(1));
  });

  test("shows progress while syncing", async () => {
    await openSettings({ delayMs: 10_000 });

    await pressControl("Sync, Syncing…");

    expect(await screen.findByRole("progressbar", { name: "Sync progress" })).toBeOnTheScreen();
  });

  test("gives the reason for a failure", async () => {
    await openSettings({ isFailing: true });

    await pressControl("Sync, Needs a retry");

    expect(await screen.findByText(/The server is having trouble/)).toBeOnTheScreen();
  });

  test("recovers from a failure with Retry", async () => {
    const { server } = await openSettings({ isFailing: true });
    await pressControl("Sync, Needs a retry");
    await screen.findByText(/The server is having trouble/);
    server.configure({ isFailing: false });

    await pressControl("Retry");

    expect(await findHeading("Up to date")).toBeOnTheScreen();
    expect(screen.getByLabelText("Last synced, Today, 10:00")).toBeOnTheScreen();
  });
});

describe("Sign out", () => {
  test("gives the count of unsynced changes", async () => {
    await openSettings({ isOffline: true });

    await pressControl("Sign out");

    expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  test("uploads the unsynced changes at the next sign-in", async () => {
    const services = await openSettings({ isOffline: true });
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
    await findButton("Sign in with email");
    services.server.configure({ isOffline: false });
    await pressControl("Sign in with email");

    await waitFor(() => expect(getServerAccount(services).recordStore.countPhotos()).toBe(1));
  });
});

describe("Delete account", () => {
  test("removes the account from the server and everything from the phone", async () => {
    const services = await openSettings();

    await pressControl("Delete account");
    await pressControl("Delete everything");

    expect(await screen.findByText(/Your account and diary have been deleted/)).toBeOnTheScreen();
    expect(getServerAccount(services)).toBeUndefined();
    await waitFor(async () => expect(await listStoredData(services)).toEqual(NO_STORED_DATA));
  });

  test("resumes sync after it fails offline", async () => {
    const services = await openSettings({ isOffline: true });

    await pressControl("Delete account");
    await pressControl("Delete everything");
    await findHeading("We couldn’t delete your account");
    services.server.configure({ isOffline: false });

    await waitFor(() => expect(getServerAccount(services).recordStore.countPhotos()).toBe(1), {
      timeout: 60_000,
      interval: 1000
    });
  });
});
