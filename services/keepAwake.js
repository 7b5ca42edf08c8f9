import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "archive-transfer";

/** Keeps the screen on while `task` runs, because iOS suspends the app when the phone locks. */
export async function runWhileAwake(task) {
  await activateKeepAwakeAsync(TAG);
  try {
    return await task();
  } finally {
    // Android rejects if the activity has been destroyed, which also clears the flag.
    deactivateKeepAwake(TAG).catch(() => {});
  }
}
