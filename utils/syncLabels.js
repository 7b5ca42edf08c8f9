import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { formatCount } from "./text";

/** The short form of each sync phase. */
export const PHASE_LABELS = {
  upToDate: "Up to date",
  syncing: "Syncing…",
  offline: "Offline",
  failed: "Needs a retry",
  signInNeeded: "Sign-in needed"
};

function describeSyncError({ code, status }) {
  if (code === "timeout") {
    return "The connection was too slow.";
  }
  if (code === "quota_exceeded") {
    return "Your account is full. Emptying Recently deleted makes room.";
  }
  if (code === "invalid_record" || (status >= 400 && status < 500)) {
    return "The server didn’t accept one of your changes.";
  }
  return status >= 500
    ? "The server is having trouble right now."
    : "Something couldn’t be saved. Check your phone’s free space.";
}

/** Returns one or two sentences that explain a sync status. */
export function describeSyncStatus({ phase, error, downloadCount, isMetered }) {
  switch (phase) {
    case "syncing":
      return "No need to wait for this to finish.";
    case "offline":
      return "Everything you make is kept on this phone, and syncs when you’re back online.";
    case "failed":
      return `${describeSyncError(error)} Nothing is lost, and we’ll keep trying.`;
    case "signInNeeded":
      return "Your session ended. Your stamps are safe, and sync goes on once you sign in.";
    default:
      return downloadCount > 0 && isMetered
        ? "Your diary is saved to your account. Full-size photos download when you’re on Wi-Fi."
        : "Your diary is saved to your account, ready on all your devices.";
  }
}

export function formatLastSyncTime(lastSyncedAt, now) {
  if (lastSyncedAt === null) {
    return "Not yet";
  }
  return format(
    lastSyncedAt,
    isSameDay(lastSyncedAt, now) ? "'Today,' HH:mm" : "d MMM yyyy, HH:mm"
  );
}

export function describeSignOut(pendingCount) {
  if (pendingCount === 0) {
    return "Your diary stays on this phone, and is here when you sign in again.";
  }
  const verb = pendingCount === 1 ? "hasn’t" : "haven’t";
  return `${formatCount(pendingCount, "change")} ${verb} synced yet. Everything stays on this phone and syncs the next time you sign in here.`;
}
