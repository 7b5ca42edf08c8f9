import { useEffect } from "react";
import { navigateToTab } from "../../components/Shell/navigation";
import { useServices } from "../../contexts/ServicesContext";

/** Opens Today when a reminder is tapped, and cancels reminders while nobody is signed in. */
export function useReminderLifecycle(sessionStatus) {
  const { notifications } = useServices();

  useEffect(() => {
    if (sessionStatus === "signedIn") {
      return notifications.subscribeToTaps(() => navigateToTab("/"));
    }
    if (sessionStatus !== "loading") {
      notifications.scheduleReminders([]);
    }
    return undefined;
  }, [notifications, sessionStatus]);
}
