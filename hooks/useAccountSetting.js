import { useCallback, useEffect, useState } from "react";
import { useSession } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";

/**
 * Returns [value, saveValue] for the account's setting `key` on this device. `value` is undefined
 * until it is read and null if it is unset; a failed read throws to the error boundary.
 * `saveValue(value)` resolves to whether it saved, and tells the user if it did not.
 */
export function useAccountSetting(key) {
  const { accountStorage } = useSession();
  const showToast = useToast();
  const [{ value, error }, setState] = useState({});

  useEffect(() => {
    accountStorage.getValue(key).then(
      (storedValue) => setState({ value: storedValue }),
      (readError) => setState({ error: readError })
    );
  }, [accountStorage, key]);

  const saveValue = useCallback(
    async (nextValue) => {
      try {
        await accountStorage.setValue(key, nextValue);
      } catch (writeError) {
        console.warn(`Saving the setting ${key} failed:`, writeError);
        showToast("We couldn’t save that setting. Check your phone’s free space and try again.");
        return false;
      }
      setState({ value: nextValue });
      return true;
    },
    [accountStorage, key, showToast]
  );

  if (error) {
    throw error;
  }
  return [value, saveValue];
}
