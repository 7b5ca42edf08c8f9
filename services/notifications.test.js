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

const TIME = Date.parse("2027-03-14T20:30:00Z");

function buildReminder(title) {
  return { localTime: "2027-03-14T20:30", time: TIME, title, body: "Body" };
}

test("schedules with the trigger type that the platform supports", async () => {
  const expectedTrigger = Platform.select({
    ios: { type: "calendar", year: 2027, month: 3, day: 14, hour: 20, minute: 30 },
    android: { type: "date", date: TIME, channelId: "daily-reminder" }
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
