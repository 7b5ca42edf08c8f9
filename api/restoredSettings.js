// A restore reverts the account's settings on the server. The User record's `syncEpoch` reveals it
// in the same response; the 410 of a pull could arrive after the reverted settings were applied.
import { patchAccount } from "./account";

const SYNCED_USER_KEY = "syncedUser";
// This device's copy may be older than the backup, so it never turns location on or repeats setup.
const SAFE_VALUES = { locationPostmark: false, onboardingDone: true };

/** Unlike the cached user, this copy outlives the session, which a restore can revoke. */
export function saveSyncedUser(accountStorage, user) {
  return accountStorage.setValue(SYNCED_USER_KEY, user);
}

/** Resolves to `serverUser`, after sending the settings again that a restore has reverted in it. */
export async function resendRevertedSettings(session, serverUser, signal) {
  const syncedUser = await session.accountStorage.getValue(SYNCED_USER_KEY);
  if (syncedUser === null || syncedUser.syncEpoch === serverUser.syncEpoch) {
    return serverUser;
  }
  const localUser = { ...syncedUser, ...session.pendingChanges };
  const changes = Object.entries(SAFE_VALUES).filter(
    ([field, value]) => localUser[field] === value
  );
  return patchAccount(session.apiClient, Object.fromEntries(changes), signal);
}
