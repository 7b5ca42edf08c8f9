import { collectTableNames } from "./database";

/**
 * Runs `query(reader)` now and after each write to a table that its SQL mentions. Calls `onResult`
 * only when the result differs from the previous one. Returns the function that stops observing.
 */
export function observeQuery(database, query, { onResult, onError }) {
  const observedTableNames = new Set();
  const observeRead = (read) => (sql, parameters) => {
    collectTableNames(sql, observedTableNames);
    return read(sql, parameters);
  };
  const reader = {
    userId: database.userId,
    listRows: observeRead(database.listRows),
    getRow: observeRead(database.getRow)
  };
  let previousJson = null;
  let isActive = true;
  let isRunning = false;
  let isStale = false;

  async function runQuery() {
    try {
      const result = await query(reader);
      const json = JSON.stringify(result);
      if (isActive && json !== previousJson) {
        previousJson = json;
        onResult(result);
      }
    } catch (error) {
      previousJson = null;
      if (isActive) {
        onError(error);
      }
    }
  }

  // Writes that arrive during a run cause one further run, not one each.
  async function refreshResult() {
    isStale = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStale && isActive) {
      isStale = false;
      await runQuery();
    }
    isRunning = false;
  }

  const unsubscribe = database.subscribe(({ tableNames }) => {
    if ([...tableNames].some((name) => observedTableNames.has(name))) {
      refreshResult();
    }
  });
  refreshResult();

  return () => {
    isActive = false;
    unsubscribe();
  };
}
