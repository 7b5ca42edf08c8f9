import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore
} from "react";
import { createSyncWorker } from "../sync/syncWorker";
import { useDatabase } from "./DatabaseContext";
import { useServices } from "./ServicesContext";
import { useSession } from "./SessionContext";

const SyncContext = createContext(null);

/** Syncs the signed-in account while mounted. Renders `children` once the stored status is known. */
export function SyncProvider({ children }) {
  const services = useServices();
  const database = useDatabase();
  const { user, apiClient, accountStorage, syncAccount } = useSession();
  const worker = useMemo(
    () => createSyncWorker({ ...services, database, apiClient, accountStorage, syncAccount }),
    [services, database, apiClient, accountStorage, syncAccount]
  );
  const [{ isStarted, error }, setState] = useState({});

  useEffect(() => {
    worker.startSync().then(
      () => setState({ isStarted: true }),
      (startError) => setState({ error: startError })
    );
    return () => void worker.stopSync();
  }, [worker]);

  useEffect(() => {
    worker.requestAccountSync();
  }, [worker, user]);

  if (error) {
    throw error;
  }
  return isStarted ? <SyncContext value={worker}>{children}</SyncContext> : null;
}

const selectWholeStatus = (status) => status;

/**
 * Returns { phase, isFirstSync, isMetered, pendingCount, uploadCount, downloadCount, thumbnailCount,
 * error, lastSyncedAt }, or the field that `selectField(status)` picks, and renders the caller only
 * when that changes. `phase` is "upToDate", "syncing", "offline", "failed" or "signInNeeded".
 */
export function useSyncStatus(selectField = selectWholeStatus) {
  const { subscribe, getStatus } = useContext(SyncContext);
  return useSyncExternalStore(subscribe, () => selectField(getStatus()));
}

/** Returns { syncNow, stopSync, startSync, requestPhoto, reportUnreadablePhoto }, all stable. */
export function useSyncActions() {
  return useContext(SyncContext);
}

export function useIsFirstSyncRunning() {
  return useSyncStatus(({ isFirstSync, phase }) => isFirstSync && phase === "syncing");
}
