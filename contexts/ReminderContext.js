import { createContext, useContext, useMemo } from "react";
import ReminderScheduler from "../components/Reminder/ReminderScheduler";
import { useAccountSetting } from "../hooks/useAccountSetting";
import { DEFAULT_REMINDER } from "../utils/reminders";

const SETTING_KEY = "reminder";

const ReminderContext = createContext(null);

export function ReminderProvider({ children }) {
  const [storedReminder, saveReminder] = useAccountSetting(SETTING_KEY);
  const reminder = storedReminder ?? DEFAULT_REMINDER;
  const value = useMemo(
    () => ({ reminder, updateReminder: (changes) => saveReminder({ ...reminder, ...changes }) }),
    [reminder, saveReminder]
  );

  return (
    <ReminderContext value={value}>
      {children}
      {storedReminder !== undefined && <ReminderScheduler reminder={reminder} />}
    </ReminderContext>
  );
}

/** Returns `reminder` ({ isEnabled, hour, minute }) and `updateReminder(changes)`. */
export function useReminder() {
  return useContext(ReminderContext);
}
