import { useEffect, useState } from "react";
import { useAppLock } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";

/** `isGranted` is null until known, and is read again when the user returns from Settings. */
export function useNotificationPermission() {
  const { appState, notifications } = useServices();
  const { runWithoutLocking } = useAppLock();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const readPermission = () => notifications.hasPermission().then(setIsGranted);
    readPermission();
    return appState.subscribe((status) => status === "active" && readPermission());
  }, [appState, notifications]);

  async function requestPermission() {
    const isNowGranted = await runWithoutLocking(() => notifications.requestPermission());
    setIsGranted(isNowGranted);
    return isNowGranted;
  }

  return { isGranted, requestPermission };
}
