import { useEffect, useRef } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { listStampedDayDates } from "../../db/dayQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { planReminders } from "../../utils/reminders";

/** Keeps the scheduled notifications in step with `reminder`, the diary and the time zone. */
export default function ReminderScheduler({ reminder }) {
  const { appState, clock, notifications } = useServices();
  const stampedDayDates = useLiveQuery(listStampedDayDates, useToday());
  const scheduledJsonRef = useRef(null);

  useEffect(() => {
    if (!stampedDayDates) {
      return undefined;
    }
    // A permission check can answer after the effect that started it has been replaced.
    let isCurrent = true;
    async function replaceChangedSchedule() {
      const isPermitted = reminder.isEnabled && (await notifications.hasPermission());
      const reminders = isPermitted ? planReminders(reminder, stampedDayDates, clock) : [];
      const json = JSON.stringify(reminders);
      if (isCurrent && json !== scheduledJsonRef.current) {
        scheduledJsonRef.current = json;
        await notifications.scheduleReminders(reminders);
      }
    }
    function updateSchedule() {
      replaceChangedSchedule().catch((error) => {
        console.warn("Scheduling the reminders failed:", error);
        // The next return to the foreground tries again.
        scheduledJsonRef.current = null;
      });
    }
    updateSchedule();
    const unsubscribe = appState.subscribe((status) => status === "active" && updateSchedule());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [appState, clock, notifications, reminder, stampedDayDates]);

  return null;
}
