import { screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { getStamp, listRecentlyDeletedStamps } from "../../db/stampQueries";
import { deleteStamps } from "../../db/stamps";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { pressControl, renderApp } from "../helpers/renderApp";

let diary;
let hillId;

beforeEach(async () => {
  diary = await createTestDiary();
  hillId = await addTestStamp(diary, { caption: "Hill" });
  await deleteStamps(diary.database, [hillId, await addTestStamp(diary, { caption: "Soup" })]);
});

const openRecentlyDeleted = () => renderApp(diary.services, "/recently-deleted");

test("counts the days that remain", async () => {
  diary.services.clock.advanceTime(18 * millisecondsInDay);
  openRecentlyDeleted();

  expect(await screen.findAllByText(/12 days left/)).toHaveLength(2);
});

test("restores a stamp to its day", async () => {
  openRecentlyDeleted();

  await pressControl(/^Restore Hill/);

  await screen.findByText("Restored to 14 March 2027");
  expect(await getStamp(diary.database, hillId)).toMatchObject({ caption: "Hill" });
});

test("purges one stamp after a confirmation", async () => {
  openRecentlyDeleted();

  await pressControl(/^Delete for good: Hill/);
  await pressControl("Delete for good");

  await waitFor(() => expect(screen.queryByText("Hill")).not.toBeOnTheScreen());
  expect(await listRecentlyDeletedStamps(diary.database)).toMatchObject([{ caption: "Soup" }]);
});

test("ignores a confirmation that is pressed while the cancelled dialog closes", async () => {
  openRecentlyDeleted();
  await pressControl("Delete all for good");

  await pressControl("Cancel");
  await pressControl("Delete for good");

  await waitFor(() => expect(screen.queryByText("Delete for good")).not.toBeOnTheScreen());
  expect(await listRecentlyDeletedStamps(diary.database)).toHaveLength(2);
});

test("purges every stamp after a confirmation", async () => {
  openRecentlyDeleted();

  await pressControl("Delete all for good");
  await pressControl("Delete for good");

  expect(await screen.findByText("Nothing deleted")).toBeOnTheScreen();
});

test("restores a stamp without an entitlement", async () => {
  diary.services.billing.configure({ status: "expired" });
  openRecentlyDeleted();

  await pressControl(/^Restore Hill/);

  expect(await screen.findByText("Restored to 14 March 2027")).toBeOnTheScreen();
});

test("purging opens the Paywall without an entitlement", async () => {
  diary.services.billing.configure({ status: "expired" });
  const app = openRecentlyDeleted();

  await pressControl(/^Delete for good: Hill/);

  expect(app.getPathname()).toBe("/paywall");
});
