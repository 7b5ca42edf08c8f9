import { millisecondsInMinute } from "date-fns/constants";
import { createStore } from "../utils/store";

// The diary locks even for an external task, such as the camera, that runs longer than this.
const MAX_EXTERNAL_TASK_MS = 10 * millisecondsInMinute;

/**
 * Decides when the diary is locked. The state is { isEnabled, isLocked, isObscured }; `isObscured`
 * is true while iOS may be showing the app in the app switcher.
 */
export function createAppLockStore({ biometrics, clock }, isEnabled) {
  const { getState, setState, subscribe } = createStore({
    isEnabled,
    isLocked: isEnabled,
    isObscured: false
  });
  let externalTaskCount = 0;
  let backgroundPeriod = null;

  function updateState(changes) {
    setState({ ...getState(), ...changes });
  }

  async function waitUntilUnlocked() {
    while (getState().isLocked) {
      await new Promise((resolve) => {
        const unsubscribe = subscribe(() => resolve(unsubscribe()));
      });
    }
  }

  async function runExternalTask(task) {
    externalTaskCount += 1;
    try {
      return await task();
    } finally {
      externalTaskCount -= 1;
    }
  }

  // A system screen that opened while the diary is locked would appear above the lock screen.
  async function runWithoutLocking(task) {
    await waitUntilUnlocked();
    return runExternalTask(task);
  }

  async function authenticateOwner() {
    try {
      // Only the owner can remove the phone's passcode, and without one no prompt can succeed.
      const hasPasscode = (await biometrics.getMethod()) !== null;
      return (
        !hasPasscode || (await runExternalTask(() => biometrics.authenticate("Unlock your diary")))
      );
    } catch (error) {
      console.warn("Authenticating the owner failed:", error);
      return false;
    }
  }

  async function unlockDiary() {
    if (await authenticateOwner()) {
      updateState({ isLocked: false });
    }
  }

  function isExemptFromLocking({ isExternalTask, startedAt }) {
    // The elapsed time is negative if the device's clock was set back.
    return isExternalTask && Math.abs(clock.now() - startedAt) <= MAX_EXTERNAL_TASK_MS;
  }

  function handleForeground() {
    const mustLock = backgroundPeriod !== null && !isExemptFromLocking(backgroundPeriod);
    backgroundPeriod = null;
    updateState({ isObscured: false, isLocked: getState().isLocked || mustLock });
    if (mustLock) {
      unlockDiary();
    }
  }

  return {
    getState,
    subscribe,
    authenticateOwner,
    runWithoutLocking,
    unlockDiary,
    waitUntilUnlocked,
    setEnabled: (isNowEnabled) => updateState({ isEnabled: isNowEnabled, isObscured: false }),

    handleAppState(status) {
      if (!getState().isEnabled) {
        return;
      }
      if (status === "inactive") {
        updateState({ isObscured: true });
      } else if (status === "background") {
        // Android reports the camera, picker and share sheet as going to the background.
        backgroundPeriod = { startedAt: clock.now(), isExternalTask: externalTaskCount > 0 };
        updateState({ isLocked: getState().isLocked || !backgroundPeriod.isExternalTask });
      } else if (status === "active") {
        handleForeground();
      }
    }
  };
}
