import { useCalendars } from "expo-localization";
import { formatReminderTime } from "../../utils/reminders";

/** Returns the reminder's time in the phone's 12- or 24-hour format. */
export function useReminderTimeLabel(reminder) {
  const [calendar] = useCalendars();
  return formatReminderTime(reminder, calendar.uses24hourClock ?? true);
}
