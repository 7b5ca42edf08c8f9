import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { deleteRecords, listLiveRecords, updateRecords } from "./localWrites";
import {
  addPage,
  addSignatureToPage,
  addStampsToPage,
  addTextToPage,
  deletePage,
  listPageElements,
  listPageIds,
  listPages,
  movePage
} from "./pages";
import { listStampPlacements } from "./placements";
import { writeEdits } from "./reversibleEdits";
import { createScrapbook, deleteScrapbook, getCoverStamp, listScrapbooks } from "./scrapbooks";

let database;
let scrapbookId;
let pageIds;
let stampId;

beforeEach(async () => {
  const diary = await createTestDiary();
  database = diary.database;
  stampId = await addTestStamp(diary);
  scrapbookId = await createScrapbook(database, "Lisbon");
  await addPage(database, scrapbookId, database.createId());
  await addPage(database, scrapbookId, database.createId());
  pageIds = await listPageIds(database, scrapbookId);
  await addStampsToPage(database, pageIds[1], [stampId]);
  await addTextToPage(database, pageIds[1], "Low tide");
});

test("counts only live pages", async () => {
  await deletePage(database, pageIds[0]);

  expect(await listScrapbooks(database)).toEqual([
    { id: scrapbookId, title: "Lisbon", pageCount: 2 }
  ]);
});

test("adds each element in front of the others", async () => {
  await addSignatureToPage(database, pageIds[1]);

  const elements = await listPageElements(database, pageIds[1]);

  expect(elements.map((element) => element.kind)).toEqual(["stamp", "text", "signature"]);
});

test("refuses a caption of more than 200 characters", async () => {
  await expect(addTextToPage(database, pageIds[0], "a".repeat(201))).rejects.toThrow("at most 200");
});

test("adds 100 stamps to a page at the smallest scale", async () => {
  await addStampsToPage(database, pageIds[0], Array(100).fill(stampId));

  const elements = await listPageElements(database, pageIds[0]);

  expect(elements.map((element) => element.scale)).toEqual(Array(100).fill(0.3));
});

test("moves a page to the given index", async () => {
  await movePage(database, scrapbookId, pageIds[0], 2);

  expect(await listPageIds(database, scrapbookId)).toEqual([pageIds[1], pageIds[2], pageIds[0]]);
});

test("orders pages of equal order by id, and appends after them", async () => {
  const newPageId = database.createId();
  await database.write((transaction) => updateRecords(transaction, "page", pageIds, { order: 7 }));

  await addPage(database, scrapbookId, newPageId);

  expect(await listPageIds(database, scrapbookId)).toEqual([...[...pageIds].sort(), newPageId]);
});

test.each([
  ["page", () => pageIds[1]],
  ["scrapbook", () => scrapbookId]
])("hides the elements of a %s that another device deleted", async (type, getId) => {
  await database.write((transaction) => deleteRecords(transaction, type, "id", [getId()]));

  expect(await listPageElements(database, pageIds[1])).toEqual([]);
});

test("deletes the elements with their scrapbook", async () => {
  await deleteScrapbook(database, scrapbookId);

  expect(await listLiveRecords(database, "pageElement", "page_id", pageIds)).toEqual([]);
});

test("uses the first stamp in the book for its cover", async () => {
  expect(await getCoverStamp(database, scrapbookId)).toMatchObject({ id: stampId });
});

test("numbers a stamp's page by its current position", async () => {
  await deletePage(database, pageIds[0]);

  const { pages } = await listStampPlacements(database, [stampId]);

  expect(pages).toEqual([{ id: pageIds[1], scrapbookTitle: "Lisbon", pageNumber: 1 }]);
});

test.each([
  ["addition", () => addPage(database, scrapbookId, database.createId())],
  ["move", () => movePage(database, scrapbookId, pageIds[2], 0)],
  ["deletion", () => deletePage(database, pageIds[1])]
])("undo reverses the %s of a page", async (_, editScrapbook) => {
  const originalPages = await listPages(database, scrapbookId);
  const undoEdits = await editScrapbook();
  expect(await listPages(database, scrapbookId)).not.toEqual(originalPages);

  await writeEdits(database, () => undoEdits);

  expect(await listPages(database, scrapbookId)).toEqual(originalPages);
});
