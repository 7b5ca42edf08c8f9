import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { createAlbum, listAlbums } from "./albums";
import {
  countStamps,
  getLastDayDate,
  listLatestAlbumStamps,
  listMonthCounts,
  listStampsByMonth
} from "./stampQueries";
import { deleteStamps, purgeStamps, restoreStamps, updateStamps } from "./stamps";

/** Returns the steps of the query plan of the one statement that `query` runs. */
async function explainQuery(query, parameters) {
  const { database } = await createTestDiary();
  let steps;
  async function explainStatement(sql, values) {
    steps = await database.listRows(`EXPLAIN QUERY PLAN ${sql}`, values);
    return [];
  }
  await query({ listRows: explainStatement, getRow: explainStatement }, ...parameters);
  return steps.map((step) => step.detail).join("\n");
}

test.each([
  ["a month", listStampsByMonth, ["2027-03"], "stamps_by_month (month=?)"],
  [
    "an album's month",
    listStampsByMonth,
    ["2027-03", "a"],
    "stamps_by_album (album_id=? AND month=?)"
  ],
  ["an album's cover", listLatestAlbumStamps, ["a", 3], "stamps_by_album (album_id=?)"],
  ["the last dayDate", getLastDayDate, [], "stamps_by_day"]
])("reads %s from an index without sorting", async (_name, query, parameters, expectedIndex) => {
  const plan = await explainQuery(query, parameters);

  expect(plan).toContain(expectedIndex);
  expect(plan).not.toContain("TEMP B-TREE");
});

describe("stamp counts", () => {
  let database;
  let albumId;
  let stampId;

  beforeEach(async () => {
    const diary = await createTestDiary();
    database = diary.database;
    albumId = await createAlbum(database, "Walks");
    await addTestStamp(diary);
    stampId = await addTestStamp(diary, { albumId, dayDate: "2027-02-01" });
  });

  async function readCounts() {
    const months = await listMonthCounts(database);
    const [album] = await listAlbums(database);
    return {
      months: months.map(({ month, stampCount }) => `${month}: ${stampCount}`),
      albumCount: album.stampCount,
      totalCount: await countStamps(database)
    };
  }

  test("follow a stamp to another month and album", async () => {
    await updateStamps(database, [stampId], { dayDate: "2027-03-01", albumId: null });

    expect(await readCounts()).toEqual({ months: ["2027-03: 2"], albumCount: 0, totalCount: 2 });
  });

  test("subtract a deleted stamp once, also after it is purged", async () => {
    await deleteStamps(database, [stampId]);
    await purgeStamps(database, [stampId]);

    expect(await readCounts()).toEqual({ months: ["2027-03: 1"], albumCount: 0, totalCount: 1 });
  });

  test("include a restored stamp", async () => {
    await deleteStamps(database, [stampId]);
    await restoreStamps(database, [stampId]);

    expect(await listMonthCounts(database, albumId)).toEqual([{ month: "2027-02", stampCount: 1 }]);
  });
});
