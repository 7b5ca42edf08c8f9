/** `reminders` holds what is scheduled; `isGranted` is the answer to the permission prompt. */
export function createTestNotifications() {
  const tapListeners = new Set();
  const notifications = {
    isGranted: true,
    reminders: [],
    hasPermission: async () => notifications.isGranted,
    requestPermission: async () => notifications.isGranted,
    async scheduleReminders(reminders) {
      notifications.reminders = reminders;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener())
  };
  return notifications;
}
