import { createEmitter } from "../../utils/store";

/** `reminders` holds what is scheduled; `isGranted` is the answer to the permission prompt. */
export function createTestNotifications() {
  const taps = createEmitter();
  const notifications = {
    isGranted: true,
    reminders: [],
    hasPermission: async () => notifications.isGranted,
    requestPermission: async () => notifications.isGranted,
    async scheduleReminders(reminders) {
      notifications.reminders = reminders;
    },
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.notifyListeners
  };
  return notifications;
}
