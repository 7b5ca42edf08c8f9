import { createTestServices } from "../test/services/testServices";
import { createAlbum, listAlbums } from "./albums";
import { buildDatabaseName, openDatabase } from "./database";

const INSERT_ALBUM = "INSERT INTO albums (id, updated_at, sync_state) VALUES (?, 0, 'pending')";

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = await openDatabase(services, "first-user");
});

function writeAndFail() {
  return database.write(async (transaction) => {
    await transaction.execute(INSERT_ALBUM, ["discarded"]);
    throw new Error("operation failed");
  });
}

function subscribeListener() {
  const listener = jest.fn();
  return { listener, unsubscribe: database.subscribe(listener) };
}

test("keeps a separate diary for each user", async () => {
  await createAlbum(database, "Walks");

  expect(await listAlbums(await openDatabase(services, "second-user"))).toEqual([]);
});

test("runs concurrent writes one after another", async () => {
  const events = [];
  const startWrite = (id) =>
    database.write(async (transaction) => {
      events.push(`start ${id}`);
      await transaction.execute(INSERT_ALBUM, [id]);
      events.push(`end ${id}`);
    });

  await Promise.all([startWrite("a"), startWrite("b")]);

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
});

test("rolls back a write whose operation throws", async () => {
  await expect(writeAndFail()).rejects.toThrow("operation failed");

  expect(await listAlbums(database)).toEqual([]);
});

test("runs the next write after one fails", async () => {
  await Promise.allSettled([writeAndFail(), createAlbum(database, "Walks")]);

  expect(await listAlbums(database)).toMatchObject([{ name: "Walks" }]);
});

test("notifies listeners of the changed tables and the origin", async () => {
  const { listener } = subscribeListener();

  await database.write((transaction) => transaction.execute(INSERT_ALBUM, ["a"]), "sync");

  expect(listener.mock.calls).toEqual([[{ tableNames: new Set(["albums"]), origin: "sync" }]]);
});

test("notifies listeners after a rollback", async () => {
  const { listener } = subscribeListener();

  await Promise.allSettled([writeAndFail()]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("does not notify listeners of a write that changed no row", async () => {
  const { listener } = subscribeListener();

  await database.write((transaction) => transaction.execute("DELETE FROM albums WHERE id = 'a'"));

  expect(listener).not.toHaveBeenCalled();
});

test("does not notify a listener that has unsubscribed", async () => {
  const { listener, unsubscribe } = subscribeListener();
  unsubscribe();

  await createAlbum(database, "Walks");

  expect(listener).not.toHaveBeenCalled();
});

describe("two pauses of notifications", () => {
  let listener;
  let resumeFunctions;
  beforeEach(async () => {
    ({ listener } = subscribeListener());
    resumeFunctions = [database.pauseNotifications(), database.pauseNotifications()];
    await createAlbum(database, "Walks");
  });

  test("defer a notification while one remains", () => {
    resumeFunctions[0]();

    expect(listener).not.toHaveBeenCalled();
  });

  test("deliver the deferred notification when both have ended", () => {
    resumeFunctions.forEach((resumeNotifications) => resumeNotifications());

    expect(listener.mock.calls).toEqual([[{ tableNames: new Set(["albums"]), origin: "local" }]]);
  });
});

test("finishes queued writes before it closes", async () => {
  createAlbum(database, "Walks");

  await database.close();

  expect(await listAlbums(await openDatabase(services, "first-user"))).toHaveLength(1);
});

test("finishes active reads before it closes", async () => {
  const connection = await services.sqlite.openDatabaseAsync(buildDatabaseName("first-user"));
  const events = [];
  jest.spyOn(connection, "getAllAsync").mockImplementation(async () => {
    await new Promise(setImmediate);
    events.push("read");
  });
  jest.spyOn(connection, "closeAsync").mockImplementation(async () => events.push("close"));

  await Promise.all([listAlbums(database), database.close()]);

  expect(events).toEqual(["read", "close"]);
});

test("rejects a read after it has closed", async () => {
  await database.close();

  await expect(listAlbums(database)).rejects.toThrow("database of user first-user is closed");
});
