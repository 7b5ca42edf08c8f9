import { getCheckpoint } from "../db/syncCheckpoint";

const CURSOR_KEY = "syncCursor";

/**
 * Returns { cursor, isFullPullComplete }. The cursor is stored apart from the database, so it can
 * outlive a database that was deleted or restored from an older backup. It would then skip records
 * that this device lacks, and reads as null.
 */
export async function loadCursor({ accountStorage, database }) {
  const saved = await accountStorage.getValue(CURSOR_KEY);
  const { fullPullId, pageCount, isFullPullComplete } = await getCheckpoint(database);
  const isValid = saved !== null && saved.fullPullId === fullPullId && saved.pageCount <= pageCount;
  return isValid
    ? { cursor: saved.cursor, isFullPullComplete }
    : { cursor: null, isFullPullComplete: false };
}

/** `checkpoint` is the one that committed with the page of `cursor`. */
export function saveCursor({ accountStorage }, cursor, { fullPullId, pageCount }) {
  return accountStorage.setValue(CURSOR_KEY, { cursor, fullPullId, pageCount });
}

export function clearCursor({ accountStorage }) {
  return accountStorage.setValue(CURSOR_KEY, null);
}
