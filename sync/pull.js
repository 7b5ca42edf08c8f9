import { fetchRecords } from "../api/syncRecords";
import { advanceCheckpoint, getCheckpoint, resetCheckpoint } from "../db/syncCheckpoint";
import { mergeServerRecords } from "../db/syncMerge";
import { markAllRecordsPending } from "../db/syncStates";
import { convertWireToRecord } from "../db/wireRecords";
import { clearCursor, loadCursor, saveCursor } from "./cursor";

/** Resolves to null if the server has been restored since it issued `cursor`. */
async function fetchPage({ apiClient, signal }, cursor) {
  try {
    return await fetchRecords(apiClient, cursor, signal);
  } catch (error) {
    if (error.status === 410 && cursor !== null) {
      return null;
    }
    throw error;
  }
}

/** Returns whether the page left rows that need a push. */
async function commitPage(context, page, isFirstPage) {
  const { checkpoint, newerRowCount } = await context.write(async (transaction) => {
    if (isFirstPage) {
      await markAllRecordsPending(transaction);
      await resetCheckpoint(transaction, context.database.createId());
    }
    const records = page.records.map(convertWireToRecord);
    const newerRowCount = await mergeServerRecords(transaction, records);
    await advanceCheckpoint(transaction, { isLastPage: !page.hasMore });
    return { checkpoint: await getCheckpoint(transaction), newerRowCount };
  });
  await saveCursor(context, page.cursor, checkpoint);
  return isFirstPage || newerRowCount > 0;
}

/** Pulls to the last page, calling `onPage` after each. Returns whether a push must follow. */
export async function pullRecords(context, onPage) {
  let { cursor, isFullPullComplete } = await loadCursor(context);
  let needsPush = false;
  let pageRequest = fetchPage(context, cursor);
  while (pageRequest !== null) {
    const page = await pageRequest;
    if (page === null) {
      await clearCursor(context);
      cursor = null;
      isFullPullComplete = false;
      pageRequest = fetchPage(context, cursor);
      continue;
    }
    // The next page downloads while this one commits. Its failure surfaces when it is awaited.
    pageRequest = page.hasMore ? fetchPage(context, page.cursor) : null;
    pageRequest?.catch(() => {});
    if (page.cursor !== cursor || !isFullPullComplete) {
      needsPush = (await commitPage(context, page, cursor === null)) || needsPush;
      onPage();
    }
    cursor = page.cursor;
  }
  return needsPush;
}
