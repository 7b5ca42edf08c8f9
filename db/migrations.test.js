import { createMemorySqlite } from "../test/services/memorySqlite";
import { applyMigrations, MIGRATIONS } from "./migrations";
import { RECORD_TYPES } from "./recordTypes";

let connection;

beforeEach(async () => {
  connection = await (await createMemorySqlite()).openDatabaseAsync("diary.db");
});

async function listColumnNames(table) {
  const rows = await connection.getAllAsync("SELECT name FROM pragma_table_info(?)", [table]);
  return rows.map((row) => row.name);
}

test.each(Object.entries(RECORD_TYPES))(
  "creates every column of the record type %s",
  async (_type, { table, columns, derivedColumns = {} }) => {
    await applyMigrations(connection);

    expect(await listColumnNames(table)).toEqual(
      expect.arrayContaining([
        ...["id", "updated_at", "deleted_at", "sync_state"],
        ...Object.values(columns),
        ...Object.keys(derivedColumns)
      ])
    );
  }
);

test("keeps the rows of a database that is already current", async () => {
  await applyMigrations(connection);
  await connection.runAsync(
    "INSERT INTO albums (id, updated_at, sync_state) VALUES ('a', 0, 'synced')"
  );

  await applyMigrations(connection);

  expect(await connection.getAllAsync("SELECT id FROM albums")).toEqual([{ id: "a" }]);
});

describe("a database of version 1.0.0", () => {
  beforeEach(async () => {
    await connection.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
    await connection.runAsync(
      `INSERT INTO stamps (id, updated_at, sync_state, day_date, caption, photo_local_uri)
       VALUES ('a', 1, 'pending', '2027-01-01', 'Rainy walk', 'photos/a.jpg')`
    );
  });

  test("keeps its stamps", async () => {
    const storedStamps = await connection.getAllAsync("SELECT * FROM stamps");

    await applyMigrations(connection);

    expect(await connection.getAllAsync("SELECT * FROM stamps")).toEqual(storedStamps);
  });

  test("gets the later tables", async () => {
    await applyMigrations(connection);

    expect(await listColumnNames("uncommitted_photos")).toEqual(["stamp_id"]);
  });
});

test("refuses a database from a newer version of the app", async () => {
  await connection.execAsync("PRAGMA user_version = 999");

  await expect(applyMigrations(connection)).rejects.toThrow(/schema version .* got 999/);
});

test("rolls back a migration that fails partway", async () => {
  await connection.execAsync("CREATE TABLE signatures (id TEXT)");

  await expect(applyMigrations(connection)).rejects.toThrow("already exists");

  expect(await listColumnNames("stamps")).toEqual([]);
  expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({ user_version: 0 });
});
