import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { listOnThisDayStamps } from "./dayQueries";
import { deleteStamps } from "./stamps";

describe("listOnThisDayStamps", () => {
  test.each([
    {
      behavior: "lists the date in earlier years, newest first",
      today: "2027-03-14",
      stored: ["2024-03-14", "2026-03-13", "2026-03-14", "2027-03-14"],
      expected: ["2026-03-14", "2024-03-14"]
    },
    {
      behavior: "lists a month ago while the diary is younger than a year",
      today: "2027-03-14",
      stored: ["2026-03-15", "2027-02-14"],
      expected: ["2027-02-14"]
    },
    {
      behavior: "omits a month ago once the diary is a year old",
      today: "2027-03-14",
      stored: ["2026-03-13", "2027-02-14"],
      expected: []
    },
    {
      behavior: "omits a month ago when that month had no such day",
      today: "2027-03-30",
      stored: ["2027-02-28"],
      expected: []
    },
    {
      behavior: "lists 29 February on 28 February of a common year",
      today: "2027-02-28",
      stored: ["2024-02-29"],
      expected: ["2024-02-29"]
    },
    {
      behavior: "omits 29 February on 28 February of a leap year",
      today: "2028-02-28",
      stored: ["2024-02-29"],
      expected: []
    },
    { behavior: "lists nothing in an empty diary", today: "2027-03-14", stored: [], expected: [] }
  ])("$behavior", async ({ today, stored, expected }) => {
    const diary = await createTestDiary();
    for (const dayDate of stored) {
      await addTestStamp(diary, { dayDate });
    }

    const stamps = await listOnThisDayStamps(diary.database, today);

    expect(stamps.map((stamp) => stamp.dayDate)).toEqual(expected);
  });

  test("omits a deleted stamp", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary, { dayDate: "2025-01-01" });
    await deleteStamps(diary.database, [await addTestStamp(diary, { dayDate: "2026-03-14" })]);

    expect(await listOnThisDayStamps(diary.database, "2027-03-14")).toEqual([]);
  });

  test("never scans the stamps table", async () => {
    const { database } = await createTestDiary();
    const planSteps = [];
    const explainRead = (read) => async (sql, parameters) => {
      planSteps.push(...(await database.listRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return read(sql, parameters);
    };
    const reader = {
      getRow: explainRead(database.getRow),
      listRows: explainRead(database.listRows)
    };

    await listOnThisDayStamps(reader, "2027-03-14");

    expect(planSteps.filter(({ detail }) => /^SCAN (stamps|earlier)/.test(detail))).toEqual([]);
  });
});
