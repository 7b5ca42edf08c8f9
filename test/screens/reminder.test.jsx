import { act, screen, waitFor } from "@testing-library/react-native";
import { createAccountStorage } from "../../db/accountStorage";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { pickDateTime } from "../helpers/pickDateTime";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

async function createDiaryWithReminder() {
  const diary = await createTestDiary();
  const accountStorage = createAccountStorage(diary.services.keyValueStorage, diary.user.id);
  await accountStorage.setValue("reminder", { isEnabled: true, hour: 20, minute: 0 });
  return diary;
}

function expectNextReminder({ notifications }, instant) {
  return waitFor(() => expect(notifications.reminders[0]?.time).toBe(Date.parse(instant)));
}

test("is off by default", async () => {
  const { services } = await createTestDiary();

  renderApp(services, "/reminder");

  expect(await screen.findByRole("switch", { name: "Remind me" })).not.toBeChecked();
});

test("schedules the reminder at the time that the user picks", async () => {
  const { services } = await createTestDiary();
  renderApp(services, "/reminder");

  await pressControl("Remind me", "switch");
  await pressControl(/^Time/);
  await pickDateTime(new Date("2027-03-14T18:30:00"));

  await expectNextReminder(services, "2027-03-14T18:30:00");
});

test("explains a denied permission", async () => {
  const { services } = await createTestDiary();
  services.notifications.isGranted = false;
  renderApp(services, "/reminder");

  await pressControl("Remind me", "switch");

  expect(await findButton("Open Settings")).toBeOnTheScreen();
});

test("reports a permission that was revoked later", async () => {
  const { services } = await createDiaryWithReminder();
  services.notifications.isGranted = false;

  renderApp(services, "/reminder");

  expect(await findButton("Allow notifications")).toBeOnTheScreen();
});

test("skips today when it has a stamp", async () => {
  const diary = await createDiaryWithReminder();
  await addTestStamp(diary);

  renderApp(diary.services, "/reminder");

  await expectNextReminder(diary.services, "2027-03-15T20:00:00");
});

test("follows a time zone change", async () => {
  const { services } = await createDiaryWithReminder();
  renderApp(services, "/reminder");
  await expectNextReminder(services, "2027-03-14T20:00:00Z");

  setTimeZone("Asia/Tokyo");
  await act(async () => services.appState.setState("active"));

  await expectNextReminder(services, "2027-03-14T20:00:00+09:00");
});

test("schedules again in the foreground after a failure", async () => {
  const { services } = await createDiaryWithReminder();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest
    .spyOn(services.notifications, "scheduleReminders")
    .mockRejectedValueOnce(new Error("failed"));
  renderApp(services, "/reminder");
  await waitFor(() => expect(services.notifications.scheduleReminders).toHaveBeenCalled());

  await act(async () => services.appState.setState("active"));

  await expectNextReminder(services, "2027-03-14T20:00:00");
});

test("cancels the schedule when it is switched off", async () => {
  const { services } = await createDiaryWithReminder();
  renderApp(services, "/reminder");
  await expectNextReminder(services, "2027-03-14T20:00:00");

  await pressControl("Remind me", "switch");

  await waitFor(() => expect(services.notifications.reminders).toEqual([]));
});

test("stays cancelled when an earlier permission check answers late", async () => {
  const { services } = await createDiaryWithReminder();
  renderApp(services, "/reminder");
  await expectNextReminder(services, "2027-03-14T20:00:00");
  let grantPermission;
  const permission = new Promise((resolve) => (grantPermission = () => resolve(true)));
  services.notifications.hasPermission = () => permission;
  await act(async () => services.appState.setState("active"));
  await pressControl("Remind me", "switch");

  await act(async () => grantPermission());

  expect(services.notifications.reminders).toEqual([]);
});

test("opens Today when the reminder is tapped", async () => {
  const { services } = await createDiaryWithReminder();
  renderApp(services);
  await pressControl("Walls", "tab");

  await act(async () => services.notifications.tapNotification());

  expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
});

test("stops at sign-out", async () => {
  const { services } = await createDiaryWithReminder();
  renderApp(services, "/settings");
  await expectNextReminder(services, "2027-03-14T20:00:00");

  await pressControl("Sign out");
  await pressControl("Yes, sign out");

  await waitFor(() => expect(services.notifications.reminders).toEqual([]));
});
