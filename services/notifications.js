import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "daily-reminder";

function buildTrigger(date) {
  // A calendar trigger without a time zone follows the phone's zone while the app is closed.
  // Android has only absolute times, which the app corrects when it next opens.
  if (Platform.OS === "ios") {
    return {
      type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes()
    };
  }
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
}

async function replaceSchedule(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  for (const { time, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: buildTrigger(new Date(time))
    });
  }
}

let queueTail = Promise.resolve();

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

  /** Replaces all scheduled notifications with `reminders`: [{ time, title, body }]. */
  scheduleReminders(reminders) {
    // Overlapping replacements would interleave and leave notifications of both.
    const result = queueTail.then(() => replaceSchedule(reminders));
    queueTail = result.catch(() => {});
    return result;
  },

  /** Calls `listener` when a notification is tapped. Returns the unsubscribe function. */
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  }
};
