import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { createSessionStore } from "../api/sessionStore";
import { useServices } from "./ServicesContext";

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    store.restoreSession().catch(setRestoreError);
  }, [store]);

  if (restoreError) {
    throw restoreError;
  }
  return <SessionContext value={store}>{children}</SessionContext>;
}

/** Returns the session's state and actions; see `createSessionStore`. */
export function useSession() {
  const store = useContext(SessionContext);
  return { ...store, ...useSyncExternalStore(store.subscribe, store.getState) };
}

/** Retains the session while the caller is mounted and `isEnabled` is true; see `retainSession`. */
export function useRetainedSession(isEnabled = true) {
  const { retainSession } = useContext(SessionContext);
  useEffect(() => (isEnabled ? retainSession() : undefined), [isEnabled, retainSession]);
}
