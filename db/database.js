import { createEmitter } from "../utils/store";
import { createTaskQueue } from "../utils/taskQueue";
import { applyMigrations } from "./migrations";
import { RECORD_TYPES } from "./recordTypes";

const TABLE_NAMES = Object.values(RECORD_TYPES).map(({ table }) => table);

/** Adds to `tableNames` each record table that `sql` mentions. */
export function collectTableNames(sql, tableNames) {
  TABLE_NAMES.filter((name) => sql.includes(name)).forEach((name) => tableNames.add(name));
}

export function buildDatabaseName(userId) {
  return `diary-${userId}.db`;
}

// A limit, not an allocation. The default 2 MB cannot hold the index that a search scans per keystroke.
const PAGE_CACHE_SIZE_KB = 16 * 1024;

export class DatabaseOpenError extends Error {}

async function openConnection(sqlite, databaseName) {
  let connection;
  try {
    connection = await sqlite.openDatabaseAsync(databaseName);
    await connection.execAsync("PRAGMA journal_mode = WAL");
    await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KB}`);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection?.closeAsync();
    throw new DatabaseOpenError(`cannot open ${databaseName}: ${error.message}`, { cause: error });
  }
}

/** Opens and migrates the diary of `userId`. */
export async function openDatabase({ sqlite, clock, createId }, userId) {
  const connection = await openConnection(sqlite, buildDatabaseName(userId));
  const emitter = createEmitter();
  // Transactions share one connection, so they must not overlap.
  const enqueueTask = createTaskQueue();
  const deferredChanges = [];
  const activeReads = new Set();
  let pauseCount = 0;
  let closing = null;
  let isClosed = false;

  function notifyListeners(change) {
    if (pauseCount > 0) {
      deferredChanges.push(change);
    } else {
      emitter.notifyListeners(change);
    }
  }

  function runRead(methodName, sql, parameters = []) {
    if (isClosed) {
      return Promise.reject(new Error(`database of user ${userId} is closed`));
    }
    const read = connection[methodName](sql, parameters);
    activeReads.add(read);
    return read.finally(() => activeReads.delete(read));
  }

  const listRows = (sql, parameters) => runRead("getAllAsync", sql, parameters);
  const getRow = (sql, parameters) => runRead("getFirstAsync", sql, parameters);

  // expo-sqlite closes on one thread while it reads on others, and frees their statements.
  async function closeConnection() {
    isClosed = true;
    await Promise.allSettled(activeReads);
    await connection.closeAsync();
  }

  async function runTransaction(operation, origin) {
    const tableNames = new Set();
    const transaction = {
      now: clock.now(),
      listRows,
      getRow,
      async execute(sql, parameters = []) {
        const { changes } = await connection.runAsync(sql, parameters);
        if (changes > 0) {
          collectTableNames(sql, tableNames);
        }
        return changes;
      }
    };
    let result;
    try {
      await connection.withTransactionAsync(async () => {
        result = await operation(transaction);
      });
    } finally {
      // Notify after a rollback too: a concurrent query may have read the discarded rows.
      if (tableNames.size > 0) {
        notifyListeners({ tableNames, origin });
      }
    }
    return result;
  }

  return {
    userId,
    createId,
    listRows,
    getRow,

    /** Queues `operation(transaction)`. Sync passes the origin "sync" to ignore its own writes. */
    write: (operation, origin = "local") => enqueueTask(() => runTransaction(operation, origin)),

    /** Calls `listener({ tableNames, origin })` after each write. Returns the unsubscribe function. */
    subscribe: emitter.subscribe,

    /** Defers notifications, and so every live query, until the returned function is called. */
    pauseNotifications() {
      pauseCount += 1;
      return () => {
        pauseCount -= 1;
        deferredChanges.splice(0).forEach(notifyListeners);
      };
    },

    /** Closes the connection after the queued writes and active reads. Calling it again is harmless. */
    close: () => (closing ??= enqueueTask(closeConnection))
  };
}
