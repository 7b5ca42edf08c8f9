import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { createAppLockStore } from "./appLockStore";
import { useServices } from "./ServicesContext";
import { useSession } from "./SessionContext";

const SETTING_KEY = "isAppLockEnabled";

const AppLockContext = createContext(null);

/** Renders `children` once the setting is read, so that a locked diary never shows first. */
export function AppLockProvider({ children }) {
  const services = useServices();
  const { accountStorage } = useSession();
  const [store, setStore] = useState(null);

  useEffect(() => {
    accountStorage
      .getValue(SETTING_KEY)
      .then((isEnabled) => setStore(createAppLockStore(services, isEnabled === true)));
  }, [accountStorage, services]);

  useEffect(() => {
    if (!store) {
      return undefined;
    }
    if (store.getState().isLocked) {
      store.unlockDiary();
    }
    return services.appState.subscribe(store.handleAppState);
  }, [services, store]);

  return store && <AppLockContext value={store}>{children}</AppLockContext>;
}

/**
 * Returns `runWithoutLocking(task)`, for a task that opens a system screen, such as the camera, and
 * `waitUntilUnlocked()`.
 */
export function useAppLock() {
  const { runWithoutLocking, waitUntilUnlocked } = useContext(AppLockContext);
  return { runWithoutLocking, waitUntilUnlocked };
}

/** Returns the lock's state, `unlockDiary()` and `setLockEnabled(isEnabled)`. */
export function useAppLockState() {
  const store = useContext(AppLockContext);
  const { accountStorage } = useSession();
  const state = useSyncExternalStore(store.subscribe, store.getState);

  async function setLockEnabled(isEnabled) {
    if (await store.authenticateOwner()) {
      await accountStorage.setValue(SETTING_KEY, isEnabled);
      store.setEnabled(isEnabled);
    }
  }

  return { ...state, unlockDiary: store.unlockDiary, setLockEnabled };
}
