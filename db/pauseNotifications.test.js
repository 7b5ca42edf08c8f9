import { createTestDiary } from "../test/helpers/diary";
import { createWall } from "./walls";

test("defers notifications until every pause has ended", async () => {
  const { database } = await createTestDiary();
  const listener = jest.fn();
  database.subscribe(listener);
  const resumeFirst = database.pauseNotifications();
  const resumeSecond = database.pauseNotifications();
  await createWall(database, "Spring");

  resumeFirst();
  expect(listener).not.toHaveBeenCalled();
  resumeSecond();

  expect(listener.mock.calls).toEqual([[{ tableNames: new Set(["walls"]), origin: "local" }]]);
});
