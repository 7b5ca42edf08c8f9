import { observeQuery } from "../db/observeQuery";
import { getSyncCounts } from "../db/syncStates";
import { createLiveUpdates } from "./liveUpdates";
import { derivePhase } from "./syncStatus";
import { createSyncRunners } from "./syncTasks";

export const LAST_SYNCED_AT_KEY = "lastSyncedAt";

/** Syncs one account from now until `stop`. Returns { runners, syncNow, waitUntilIdle, stop }. */
export function startSyncSession(dependencies, { networkState, updateStatus, ...screenRequests }) {
  const { accountStorage, appState, clock, database, network } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;
  let isInBackground = false;

  /** Queues a transaction, which is refused once the session has stopped. */
  function write(operation) {
    return database.write((transaction) => {
      if (signal.aborted) {
        throw new Error("the sync session has stopped");
      }
      return operation(transaction);
    }, "sync");
  }

  function publishPhase() {
    if (signal.aborted) {
      return;
    }
    const { phase, error } = derivePhase(Object.values(runners), networkState.isOnline);
    updateStatus({ phase, error, isMetered: networkState.isMetered });
    if (phase === "signInNeeded") {
      controller.abort();
    }
  }

  async function handlePulled() {
    const lastSyncedAt = clock.now();
    updateStatus({ isFirstSync: false, lastSyncedAt, ...(await getSyncCounts(database)) });
    await accountStorage.setValue(LAST_SYNCED_AT_KEY, lastSyncedAt);
  }

  const context = { ...dependencies, signal, write };
  const runners = createSyncRunners(context, {
    ...screenRequests,
    getNetworkState: () => networkState,
    onPulled: handlePulled,
    onChange: publishPhase
  });
  const liveUpdates = createLiveUpdates(context, {
    onChange() {
      runners.records.requestRun();
      runners.account.requestRun();
    },
    // The account request then gets the 401 that ends the session.
    onTokenRefused: runners.account.requestRun
  });

  function syncNow() {
    Object.values(runners).forEach((runner) => runner.restart());
    if (networkState.isOnline && !isInBackground && !signal.aborted) {
      liveUpdates.connect();
    } else {
      liveUpdates.disconnect();
    }
    publishPhase();
  }

  function handleWrite({ origin }) {
    if (origin !== "sync") {
      runners.records.requestRun();
      runners.localFiles.requestRun();
    }
  }

  function handleNetworkState(nextState) {
    const { isOnline, isMetered } = networkState;
    networkState = nextState;
    // The system also reports changes of signal strength.
    if (nextState.isOnline !== isOnline || nextState.isMetered !== isMetered) {
      syncNow();
    }
  }

  function handleAppState(state) {
    isInBackground = state === "background";
    if (state === "active") {
      syncNow();
    } else if (isInBackground) {
      liveUpdates.disconnect();
    }
  }

  const cleanups = [
    database.subscribe(handleWrite),
    network.subscribe(handleNetworkState),
    appState.subscribe(handleAppState),
    observeQuery(database, getSyncCounts, {
      onResult: updateStatus,
      onError: (error) => updateStatus({ phase: "failed", error })
    }),
    liveUpdates.disconnect,
    ...Object.values(runners).map((runner) => runner.cancelRetry)
  ];
  signal.addEventListener("abort", () => cleanups.forEach((cleanUp) => cleanUp()));
  syncNow();

  async function waitUntilIdle() {
    const activeRuns = Object.values(runners).map((runner) => runner.getActiveRun());
    if (activeRuns.some(Boolean)) {
      await Promise.all(activeRuns);
      await waitUntilIdle();
    }
  }

  return { runners, syncNow, waitUntilIdle, stop: () => controller.abort() };
}
