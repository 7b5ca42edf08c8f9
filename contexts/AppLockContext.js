import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore
} from "react";
import { useAccountSetting } from "../hooks/useAccountSetting";
import { createAppLockStore } from "./appLockStore";
import { useServices } from "./ServicesContext";

const SETTING_KEY = "isAppLockEnabled";

const AppLockContext = createContext(null);

/** Renders `children` once the setting is read, so that a locked diary never shows first. */
export function AppLockProvider({ children }) {
  const services = useServices();
  const [storedIsEnabled, saveIsEnabled] = useAccountSetting(SETTING_KEY);
  const [store, setStore] = useState(null);
  const value = useMemo(() => ({ store, saveIsEnabled }), [store, saveIsEnabled]);

  if (store === null && storedIsEnabled !== undefined) {
    setStore(createAppLockStore(services, storedIsEnabled === true));
  }

  useEffect(() => {
    if (!store) {
      return undefined;
    }
    if (store.getState().isLocked) {
      store.unlockDiary();
    }
    return services.appState.subscribe(store.handleAppState);
  }, [services, store]);

  return store && <AppLockContext value={value}>{children}</AppLockContext>;
}

/**
 * Returns `runWithoutLocking(task)`, for a task that opens a system screen, such as the camera, and
 * `waitUntilUnlocked()`.
 */
export function useAppLock() {
  const { runWithoutLocking, waitUntilUnlocked } = useContext(AppLockContext).store;
  return { runWithoutLocking, waitUntilUnlocked };
}

/** Returns the lock's state, `unlockDiary()` and `setLockEnabled(isEnabled)`. */
export function useAppLockState() {
  const { store, saveIsEnabled } = useContext(AppLockContext);
  const state = useSyncExternalStore(store.subscribe, store.getState);

  async function setLockEnabled(isEnabled) {
    if ((await store.authenticateOwner()) && (await saveIsEnabled(isEnabled))) {
      store.setEnabled(isEnabled);
    }
  }

  return { ...state, unlockDiary: store.unlockDiary, setLockEnabled };
}
