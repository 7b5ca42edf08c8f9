import { deleteStamps, purgeStamps } from "../db/stamps";
import { addTestStamp } from "../test/helpers/diary";
import { syncTestDiary } from "../test/helpers/sync";
import { createSyncedPair } from "../test/helpers/syncPair";

const RECORD_TABLE_SCAN =
  /^SCAN (stamps|albums|walls|wall_items|scrapbooks|pages|page_elements|signatures)\b/;
const OUTSTANDING_WORK_INDEX = /INDEX \w+_(unsynced|to_upload|to_erase|without_\w+)$/;

/** Returns an array that receives [sql, parameters] for each statement of the device. */
async function recordStatements({ services: { sqlite } }) {
  const connection = await sqlite.openDatabaseAsync(sqlite.listDatabaseNames()[0]);
  const statements = [];
  for (const methodName of ["getAllAsync", "getFirstAsync", "runAsync"]) {
    const runStatement = connection[methodName];
    connection[methodName] = (...statement) => {
      statements.push(statement);
      return runStatement(...statement);
    };
  }
  return statements;
}

test("an incremental sync reads no row that it has no work for", async () => {
  const { phone, tablet, stampId } = await createSyncedPair();
  await addTestStamp(phone);
  await deleteStamps(phone.database, [stampId]);
  await purgeStamps(phone.database, [stampId]);
  await addTestStamp(tablet);
  await syncTestDiary(phone);
  const statements = await recordStatements(tablet);

  await syncTestDiary(tablet);

  const scans = [];
  for (const [sql, parameters] of [...statements]) {
    const plan = await tablet.database.listRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    const details = plan.map(({ detail }) => detail).filter((text) => RECORD_TABLE_SCAN.test(text));
    scans.push(...details.map((detail) => ({ sql, detail })));
  }
  expect(scans).not.toEqual([]);
  expect(scans.filter(({ detail }) => !OUTSTANDING_WORK_INDEX.test(detail))).toEqual([]);
});
