import { buildDeletionMessage } from "./deletionMessage";

test("mentions only Recently deleted for a stamp without placements", () => {
  expect(buildDeletionMessage(1, { walls: [], pages: [] })).toBe(
    "It will stay in Recently deleted for 30 days."
  );
});

test("names each wall and page", () => {
  const walls = [{ name: "Spring" }, { name: "Dogs" }];
  const pages = [{ scrapbookTitle: "Lisbon", pageNumber: 2 }];

  expect(buildDeletionMessage(2, { walls, pages })).toMatch(
    "They will leave the wall “Spring”, the wall “Dogs” and page 2 of “Lisbon”."
  );
});

test("counts the placements after the sixth", () => {
  const walls = [..."ABCDEFGH"].map((name) => ({ name }));

  expect(buildDeletionMessage(1, { walls, pages: [] })).toMatch("the wall “F” and 2 others.");
});
