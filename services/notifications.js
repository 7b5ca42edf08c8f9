import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createTaskQueue } from "../utils/taskQueue";

const CHANNEL_ID = "daily-reminder";
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

function buildTrigger({ localTime, time }) {
  // A calendar trigger without a time zone follows the phone's zone while the app is closed.
  // Android has only absolute times, which the app corrects when it next opens.
  if (Platform.OS === "ios") {
    const [year, month, day, hour, minute] = localTime.match(/\d+/g).map(Number);
    return { type: CALENDAR, year, month, day, hour, minute };
  }
  return { type: DATE, date: time, channelId: CHANNEL_ID };
}

async function replaceSchedule(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  for (const reminder of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title: reminder.title, body: reminder.body },
      trigger: buildTrigger(reminder)
    });
  }
}

// Overlapping replacements would interleave and leave notifications of both.
const enqueueTask = createTaskQueue();

export const notifications = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Daily reminder",
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false }
    });
    return granted;
  },

  /** Replaces all scheduled notifications with `reminders`, a result of `planReminders`. */
  scheduleReminders: (reminders) => enqueueTask(() => replaceSchedule(reminders)),

  /** Calls `listener` when a notification is tapped. Returns the unsubscribe function. */
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  }
};
