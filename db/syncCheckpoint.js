// The checkpoint commits with each pulled page, and tells whether a saved cursor belongs to this
// database. A full pull is one that starts without a cursor.

/** Returns { fullPullId, pageCount, isFullPullComplete, isFirstSync }. */
export async function getCheckpoint(reader) {
  const row = await reader.getRow("SELECT * FROM sync_checkpoint");
  return {
    fullPullId: row.full_pull_id,
    pageCount: row.page_count,
    isFullPullComplete: row.is_full_pull_complete === 1,
    isFirstSync: row.is_first_sync === 1
  };
}

export function resetCheckpoint(transaction, fullPullId) {
  return transaction.execute(
    "UPDATE sync_checkpoint SET full_pull_id = ?, page_count = 0, is_full_pull_complete = FALSE",
    [fullPullId]
  );
}

export function advanceCheckpoint(transaction, { isLastPage }) {
  const completion = isLastPage ? ", is_full_pull_complete = TRUE, is_first_sync = FALSE" : "";
  return transaction.execute(`UPDATE sync_checkpoint SET page_count = page_count + 1${completion}`);
}
