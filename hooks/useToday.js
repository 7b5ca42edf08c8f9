import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getCurrentDayDate } from "../utils/dates";

// React Native has no event for midnight or for a time zone change, so the date is polled.
const POLL_INTERVAL_MS = 10_000;

/** Returns the device's current dayDate, and renders again when it changes. */
export function useToday() {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appState.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appState]
  );
  return useSyncExternalStore(subscribe, () => getCurrentDayDate(clock));
}
