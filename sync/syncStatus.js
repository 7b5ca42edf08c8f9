import { createStore } from "../utils/store";
import { isOfflineError } from "./errors";

const INITIAL_STATUS = {
  phase: "syncing",
  isFirstSync: true,
  isMetered: false,
  pendingCount: 0,
  uploadCount: 0,
  downloadCount: 0,
  thumbnailCount: 0,
  error: null,
  lastSyncedAt: null
};

/** Returns { phase, error } for the present state of `runners`, an array of task runners. */
export function derivePhase(runners, isOnline) {
  const errors = runners.map((runner) => runner.getError()).filter(Boolean);
  if (errors.some(({ status }) => status === 401)) {
    return { phase: "signInNeeded", error: null };
  }
  if (!isOnline) {
    return { phase: "offline", error: null };
  }
  if (runners.some((runner) => runner.getActiveRun() !== null)) {
    return { phase: "syncing", error: null };
  }
  const failure = errors.find((error) => !isOfflineError(error));
  if (failure) {
    return { phase: "failed", error: failure };
  }
  return { phase: errors.length > 0 ? "offline" : "upToDate", error: null };
}

export function createStatusStore() {
  const { getState, setState, subscribe } = createStore(INITIAL_STATUS);
  return {
    getStatus: getState,
    subscribe,

    updateStatus(changes) {
      const status = getState();
      if (Object.entries(changes).some(([field, value]) => status[field] !== value)) {
        setState({ ...status, ...changes });
      }
    }
  };
}
