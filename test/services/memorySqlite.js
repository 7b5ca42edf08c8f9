import initSqlJs from "sql.js";
import { createTaskQueue } from "../../utils/taskQueue";

function createConnection(database) {
  // A test and the app it renders share this connection; SQLite would make one wait for the other.
  const enqueueTask = createTaskQueue();

  function listRows(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function runTransaction(task) {
    database.exec("BEGIN");
    try {
      await task();
      database.exec("COMMIT");
    } catch (error) {
      database.exec("ROLLBACK");
      throw error;
    }
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    getAllAsync: async (sql, parameters) => listRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => listRows(sql, parameters)[0] ?? null,
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    withTransactionAsync: (task) => enqueueTask(() => runTransaction(task)),
    closeAsync: async () => {},
    releaseMemory: () => database.close()
  };
}

/** Real SQLite behind expo-sqlite's interface. A database keeps its rows after it is closed. */
export async function createMemorySqlite() {
  const { Database } = await initSqlJs();
  const databases = new Map();
  return {
    async openDatabaseAsync(name) {
      if (!databases.has(name)) {
        databases.set(name, createConnection(new Database()));
      }
      return databases.get(name);
    },
    async deleteDatabaseAsync(name) {
      databases.get(name).releaseMemory();
      databases.delete(name);
    },
    listDatabaseNames: () => [...databases.keys()]
  };
}
