// Tracks the diaries on this device, one for each user id that has signed in. An entry is
// { userId, authSubject }, or { userId, isErasing: true } from the start of an erasure to its end.
import { buildDiaryDirectoryPath } from "../utils/photoPaths";
import { createAccountStorage } from "./accountStorage";
import { buildDatabaseName } from "./database";

const KEY_PREFIX = "diary.";

function saveEntry(keyValueStorage, entry) {
  return keyValueStorage.setItem(KEY_PREFIX + entry.userId, JSON.stringify(entry));
}

async function listEntries(keyValueStorage) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return Promise.all(keys.map(async (key) => JSON.parse(await keyValueStorage.getItem(key))));
}

export function registerDiary(keyValueStorage, { id, authSubject }) {
  return saveEntry(keyValueStorage, { userId: id, authSubject });
}

/** Returns the user ids under which the address of `user` kept other diaries on this device. */
export async function listEarlierUserIds(keyValueStorage, user) {
  const entries = await listEntries(keyValueStorage);
  return entries
    .filter(({ userId, authSubject }) => authSubject === user.authSubject && userId !== user.id)
    .map(({ userId }) => userId);
}

/** After this, the next `eraseMarkedDiaries` erases the diary, even in a later process. */
export function markDiaryForErasure(keyValueStorage, userId) {
  return saveEntry(keyValueStorage, { userId, isErasing: true });
}

async function deleteDiaryData({ keyValueStorage, photoStorage, sqlite }, userId) {
  // deleteDatabaseAsync fails on a missing file and leaves the write-ahead log. Opening creates the
  // file, and closing after a read removes the log.
  const databaseName = buildDatabaseName(userId);
  const connection = await sqlite.openDatabaseAsync(databaseName);
  await connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
  await connection.closeAsync();
  await sqlite.deleteDatabaseAsync(databaseName);
  await photoStorage.deleteDirectory(buildDiaryDirectoryPath(userId));
  await createAccountStorage(keyValueStorage, userId).removeAllValues();
  await keyValueStorage.removeItem(KEY_PREFIX + userId);
}

/**
 * Deletes the database, photos and settings of each marked diary, which must be closed, and returns
 * their user ids. After a failure the mark remains, so the next launch tries again.
 */
export async function eraseMarkedDiaries(services) {
  const entries = await listEntries(services.keyValueStorage);
  const userIds = entries.filter(({ isErasing }) => isErasing).map(({ userId }) => userId);
  for (const userId of userIds) {
    try {
      await deleteDiaryData(services, userId);
    } catch (error) {
      console.warn(`Erasing the diary of user ${userId} failed:`, error);
    }
  }
  return userIds;
}
