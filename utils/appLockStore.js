import { millisecondsInMinute } from "date-fns/constants";
import { createStore } from "./store";

// A user who stays in the camera or another app for longer than this has left the diary.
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
  let departure = null;

  function updateState(changes) {
    setState({ ...getState(), ...changes });
  }

  async function runWithoutLocking(task) {
    externalTaskCount += 1;
    try {
      return await task();
    } finally {
      externalTaskCount -= 1;
    }
  }

  async function authenticateOwner() {
    // Only the owner can remove the phone's passcode, and without one no prompt can succeed.
    const hasPasscode = (await biometrics.getMethod()) !== null;
    return !hasPasscode || runWithoutLocking(() => biometrics.authenticate("Unlock your diary"));
  }

  async function unlockDiary() {
    if (await authenticateOwner()) {
      updateState({ isLocked: false });
    }
  }

  function handleReturn() {
    const mustLock =
      departure !== null &&
      (!departure.isExternalTask || clock.now() - departure.time > MAX_EXTERNAL_TASK_MS);
    departure = null;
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
    setEnabled: (isNowEnabled) => updateState({ isEnabled: isNowEnabled, isObscured: false }),

    handleAppState(status) {
      if (!getState().isEnabled) {
        return;
      }
      if (status === "inactive") {
        updateState({ isObscured: true });
      } else if (status === "background") {
        // Android reports the camera, picker and share sheet as going to the background.
        departure = { time: clock.now(), isExternalTask: externalTaskCount > 0 };
        updateState({ isLocked: getState().isLocked || !departure.isExternalTask });
      } else if (status === "active") {
        handleReturn();
      }
    }
  };
}
