import initSqlJs from "sql.js";

function createConnection(database) {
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

  return {
    execAsync: async (sql) => database.exec(sql),
    getAllAsync: async (sql, parameters) => listRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => listRows(sql, parameters)[0] ?? null,
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => {}
  };
}

/** Real SQLite behind expo-sqlite's interface. A database keeps its rows after it is closed. */
export async function createMemorySqlite() {
  const { Database } = await initSqlJs();
  const databases = new Map();
  return {
    async openDatabaseAsync(name) {
      if (!databases.has(name)) {
        databases.set(name, new Database());
      }
      return createConnection(databases.get(name));
    },
    async deleteDatabaseAsync(name) {
      databases.get(name).close();
      databases.delete(name);
    },
    listDatabaseNames: () => [...databases.keys()]
  };
}
