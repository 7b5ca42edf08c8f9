import { createTestDiary } from "../test/helpers/diary";
import { listAlbums } from "./albums";
import {
  getLastDayDate,
  listLatestAlbumStamps,
  listMonthCounts,
  listStampsByMonth
} from "./stampQueries";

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
  ["month counts", listMonthCounts, [], "stamps_by_month"],
  ["an album's month counts", listMonthCounts, ["a"], "stamps_by_album (album_id=?)"],
  ["an album's cover", listLatestAlbumStamps, ["a", 3], "stamps_by_album (album_id=?)"],
  ["the last dayDate", getLastDayDate, [], "stamps_by_day"]
])("reads %s from an index without sorting", async (_name, query, parameters, expectedIndex) => {
  const plan = await explainQuery(query, parameters);

  expect(plan).toContain(expectedIndex);
  expect(plan).not.toContain("TEMP B-TREE");
});

test("counts the stamps of each album from an index", async () => {
  expect(await explainQuery(listAlbums, [])).toContain("stamps_by_album (album_id=?)");
});
