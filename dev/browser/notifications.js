/** Asks for the browser's notification permission. A closed tab cannot show a scheduled one. */
export const notifications = {
  hasPermission: async () => Notification.permission === "granted",
  requestPermission: async () => (await Notification.requestPermission()) === "granted",
  scheduleReminders: async (reminders) => console.debug("Scheduled reminders:", reminders),
  subscribeToTaps: () => () => {}
};
