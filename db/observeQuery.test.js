import { createTestDiary } from "../test/helpers/diary";
import { flushMicrotasks } from "../test/helpers/microtasks";
import { createAlbum, renameAlbum } from "./albums";
import { observeQuery } from "./observeQuery";
import { createWall } from "./walls";

let database;

beforeEach(async () => {
  ({ database } = await createTestDiary());
});

const countAlbums = async (reader) => (await reader.listRows("SELECT id FROM albums")).length;

async function startObserving(query) {
  const results = [];
  const errors = [];
  const stopObserving = observeQuery(database, query, {
    onResult: (result) => results.push(result),
    onError: (error) => errors.push(error.message)
  });
  await flushMicrotasks();
  return { results, errors, stopObserving };
}

/** Returns a query that reads its rows and then waits for `releaseQuery()`. */
function createBlockedQuery() {
  let releaseQuery;
  const release = new Promise((resolve) => (releaseQuery = resolve));
  const query = jest.fn(async (reader) => {
    const albumCount = await countAlbums(reader);
    await release;
    return albumCount;
  });
  return { query, releaseQuery };
}

test("reports the first result and the result after a write", async () => {
  const { results } = await startObserving(countAlbums);

  await createAlbum(database, "Walks");
  await flushMicrotasks();

  expect(results).toEqual([0, 1]);
});

test("does not run again after a write to another table", async () => {
  const query = jest.fn(countAlbums);
  await startObserving(query);

  await createWall(database, "Spring");
  await flushMicrotasks();

  expect(query).toHaveBeenCalledTimes(1);
});

test("does not report an unchanged result", async () => {
  const albumId = await createAlbum(database, "Walks");
  const { results } = await startObserving(countAlbums);

  await renameAlbum(database, albumId, "Hikes");
  await flushMicrotasks();

  expect(results).toEqual([1]);
});

test("runs once more for all the writes made during a run", async () => {
  const { query, releaseQuery } = createBlockedQuery();
  const { results } = await startObserving(query);

  await Promise.all(["A", "B", "C"].map((name) => createAlbum(database, name)));
  releaseQuery();
  await flushMicrotasks();

  expect(query).toHaveBeenCalledTimes(2);
  expect(results).toEqual([0, 3]);
});

test("discards a result that arrives after it has stopped", async () => {
  const { query, releaseQuery } = createBlockedQuery();
  const { results, stopObserving } = await startObserving(query);

  stopObserving();
  releaseQuery();
  await flushMicrotasks();

  expect(results).toEqual([]);
});

test("reports a query that fails", async () => {
  const { errors } = await startObserving((reader) => reader.getRow("SELECT missing FROM albums"));

  expect(errors).toEqual(["no such column: missing"]);
});
