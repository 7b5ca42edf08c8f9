import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { removeElement, updateElement } from "./canvasElements";
import { deleteRecords, listLiveRecords, saveRecord } from "./localWrites";
import { listStampPlacements } from "./placements";
import { writeEdits } from "./reversibleEdits";
import { deleteStamps } from "./stamps";
import {
  addStampsToWall,
  createWall,
  deleteWall,
  getWall,
  listWallItems,
  putStampOnWall,
  renameWall,
  scatterWall
} from "./walls";

let database;
let wallId;
let stampIds;
let items;

const applyEdits = (edits) => writeEdits(database, () => edits);
const listPlacedStampIds = async () =>
  (await listWallItems(database, wallId)).map((item) => item.stampId);

beforeEach(async () => {
  const diary = await createTestDiary();
  database = diary.database;
  stampIds = [await addTestStamp(diary), await addTestStamp(diary)];
  wallId = await createWall(database, "Spring");
  await addStampsToWall(database, wallId, stampIds);
  items = await listWallItems(database, wallId);
});

test("stacks stamps in the order in which they were added", async () => {
  expect(await listPlacedStampIds()).toEqual(stampIds);
});

test("orders items of equal z by id", async () => {
  await updateElement(database, "wallItem", items[0].id, { z: items[1].z });

  const itemIds = (await listWallItems(database, wallId)).map((item) => item.id);

  expect(itemIds).toEqual(items.map((item) => item.id).sort());
});

test("adds a stamp to a wall whose front item has the largest z", async () => {
  await updateElement(database, "wallItem", items[0].id, { z: 2 ** 31 - 1 });

  await addStampsToWall(database, wallId, [stampIds[0]]);

  expect(await listPlacedStampIds()).toHaveLength(3);
});

test("does not put a stamp on a wall twice", async () => {
  await putStampOnWall(database, wallId, stampIds[0]);

  expect(await listPlacedStampIds()).toEqual(stampIds);
});

test("hides an item whose stamp has not synced", async () => {
  const data = { ...items[0], wallId, stampId: database.createId() };

  await database.write((transaction) => saveRecord(transaction, "wallItem", items[0].id, data));

  expect(await listPlacedStampIds()).toEqual([stampIds[1]]);
});

test("hides the items of a wall that another device deleted", async () => {
  await database.write((transaction) => deleteRecords(transaction, "wall", "id", [wallId]));

  expect(await listPlacedStampIds()).toEqual([]);
});

test("deletes the items with their wall", async () => {
  await deleteWall(database, wallId);

  expect(await listLiveRecords(database, "wallItem", "wall_id", [wallId])).toEqual([]);
});

test("lists a wall once among the placements of its stamps", async () => {
  const { walls } = await listStampPlacements(database, stampIds);

  expect(walls).toEqual([{ id: wallId, name: "Spring" }]);
});

describe("undo", () => {
  test.each([
    ["an addition", () => addStampsToWall(database, wallId, stampIds)],
    ["a move", () => updateElement(database, "wallItem", items[0].id, { x: 0.9, rotationDeg: 20 })],
    ["a removal", () => removeElement(database, "wallItem", items[0].id)],
    ["a scatter", () => scatterWall(database, wallId)],
    ["a renaming", () => renameWall(database, wallId, "Summer")]
  ])("reverses %s", async (_, editWall) => {
    const originalWall = await getWall(database, wallId);
    const undoEdits = await editWall();
    expect(await getWall(database, wallId)).not.toEqual(originalWall);

    await applyEdits(undoEdits);

    expect(await getWall(database, wallId)).toEqual(originalWall);
  });

  test("does not revive the placement of a stamp that was deleted since", async () => {
    const undoEdits = await removeElement(database, "wallItem", items[0].id);
    await deleteStamps(database, [stampIds[0]]);

    await applyEdits(undoEdits);

    expect(await listLiveRecords(database, "wallItem", "id", [items[0].id])).toEqual([]);
  });

  test("does not revive a moved item that was removed since", async () => {
    const undoEdits = await updateElement(database, "wallItem", items[0].id, { x: 0.9 });
    await removeElement(database, "wallItem", items[0].id);

    await applyEdits(undoEdits);

    expect(await listPlacedStampIds()).toEqual([stampIds[1]]);
  });

  test("keeps a later change to another field", async () => {
    const undoEdits = await updateElement(database, "wallItem", items[0].id, { x: 0.9 });
    await updateElement(database, "wallItem", items[0].id, { rotationDeg: 33 });

    await applyEdits(undoEdits);

    const [item] = await listWallItems(database, wallId);
    expect(item).toMatchObject({ x: items[0].x, rotationDeg: 33 });
  });
});
