import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { flushMicrotasks } from "../test/helpers/microtasks";
import { createSharedQueries } from "./sharedQueries";
import { listStampsByMonth } from "./stampQueries";

let diary;
let query;
let sharedQueries;

beforeEach(async () => {
  diary = await createTestDiary();
  query = jest.fn(listStampsByMonth);
  sharedQueries = createSharedQueries(diary.database, query);
});

async function subscribeTwice() {
  const unsubscribers = [jest.fn(), jest.fn()].map((listener) =>
    sharedQueries.subscribe("2027-03", listener)
  );
  await flushMicrotasks();
  return unsubscribers;
}

test("runs one query for all the listeners of a key", async () => {
  await subscribeTwice();

  expect(query).toHaveBeenCalledTimes(1);
});

test("keeps the result current while a listener remains", async () => {
  const [unsubscribeFirst] = await subscribeTwice();
  unsubscribeFirst();

  await addTestStamp(diary, { caption: "Rainy walk" });
  await flushMicrotasks();

  expect(sharedQueries.getState("2027-03").result).toMatchObject([{ caption: "Rainy walk" }]);
});

test("releases the result when the last listener unsubscribes", async () => {
  const unsubscribers = await subscribeTwice();

  unsubscribers.forEach((unsubscribe) => unsubscribe());

  expect(sharedQueries.getState("2027-03")).toBeUndefined();
});
