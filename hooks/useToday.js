import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getCurrentDayDate } from "../utils/dates";

// React Native has no event for midnight or for a time zone change, so the date is polled.
const POLL_INTERVAL_MS = 10_000;

/** Returns the device's current dayDate, and renders again when it changes. */
export function useToday() {
  const { clock, appState } = useServices();
  // Reading the date is a native call on Hermes, too slow to repeat on every render.
  const [today, setToday] = useState(() => getCurrentDayDate(clock));

  useEffect(() => {
    const refreshToday = () => setToday(getCurrentDayDate(clock));
    const interval = setInterval(refreshToday, POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshToday);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, appState]);

  return today;
}
