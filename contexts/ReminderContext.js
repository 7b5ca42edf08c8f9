import { createContext, useContext, useEffect, useMemo, useState } from "react";
import ReminderScheduler from "../components/Reminder/ReminderScheduler";
import { DEFAULT_REMINDER } from "../utils/reminders";
import { useSession } from "./SessionContext";

const SETTING_KEY = "reminder";

const ReminderContext = createContext(null);

export function ReminderProvider({ children }) {
  const { accountStorage } = useSession();
  const [storedReminder, setStoredReminder] = useState(null);

  useEffect(() => {
    accountStorage
      .getValue(SETTING_KEY)
      .then((reminder) => setStoredReminder(reminder ?? DEFAULT_REMINDER));
  }, [accountStorage]);

  const value = useMemo(() => {
    const reminder = storedReminder ?? DEFAULT_REMINDER;
    async function updateReminder(changes) {
      await accountStorage.setValue(SETTING_KEY, { ...reminder, ...changes });
      setStoredReminder({ ...reminder, ...changes });
    }
    return { reminder, updateReminder };
  }, [accountStorage, storedReminder]);

  return (
    <ReminderContext value={value}>
      {children}
      {storedReminder && <ReminderScheduler reminder={storedReminder} />}
    </ReminderContext>
  );
}

/** Returns `reminder` ({ isEnabled, hour, minute }) and `updateReminder(changes)`. */
export function useReminder() {
  return useContext(ReminderContext);
}
