import { getAllScheduledNotificationsAsync } from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "./notifications";

jest.mock("expo-notifications", () => {
  const scheduledRequests = [];
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
    cancelAllScheduledNotificationsAsync: async () => scheduledRequests.splice(0),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => scheduledRequests,
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
    scheduleNotificationAsync: async (request) => scheduledRequests.push(request),
    setNotificationChannelAsync: jest.fn()
  };
});

function buildReminder(title) {
  return { time: new Date(2027, 2, 14, 20, 30).getTime(), title, body: "Body" };
}

test("schedules with the trigger type that the platform supports", async () => {
  const expectedTrigger = Platform.select({
    ios: { type: "calendar", year: 2027, month: 3, day: 14, hour: 20, minute: 30 },
    android: { type: "date", date: new Date(2027, 2, 14, 20, 30), channelId: "daily-reminder" }
  });

  await notifications.scheduleReminders([buildReminder("Title")]);

  expect(await getAllScheduledNotificationsAsync()).toEqual([
    { content: { title: "Title", body: "Body" }, trigger: expectedTrigger }
  ]);
});

test("keeps only the later of two overlapping schedules", async () => {
  await Promise.all([
    notifications.scheduleReminders([buildReminder("Earlier"), buildReminder("Earlier")]),
    notifications.scheduleReminders([buildReminder("Later")])
  ]);

  const requests = await getAllScheduledNotificationsAsync();
  expect(requests.map(({ content }) => content.title)).toEqual(["Later"]);
});

test("reports a denied permission", async () => {
  expect(await notifications.requestPermission()).toBe(false);
});
