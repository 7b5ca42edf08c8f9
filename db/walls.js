import { calculateWallStampRatio, WALL_CANVAS } from "../utils/canvas/canvasGeometry";
import { buildNewStampPoses, buildScatteredPoses } from "../utils/canvas/canvasLayout";
import { attachStamps, calculateFrontZ } from "./canvasElements";
import { deleteRecords, saveRecord } from "./localWrites";
import { buildCreateEdit, buildUpdateEdit, writeEdits } from "./reversibleEdits";

/** Returns { id, name } for each wall, newest first. */
export function listWalls(reader) {
  return reader.listRows(
    "SELECT id, name FROM walls WHERE deleted_at IS NULL ORDER BY created_at DESC, id"
  );
}

/** Returns the wall's items from back to front, in the shape of page elements of kind "stamp". */
export async function listWallItems(reader, wallId) {
  const rows = await reader.listRows(
    `SELECT wall_items.id, 'stamp' AS kind, stamp_id AS stampId, x, y,
       rotation_deg AS rotationDeg, 1 AS scale, z
     FROM wall_items JOIN walls ON walls.id = wall_id AND walls.deleted_at IS NULL
     WHERE wall_id = ? AND wall_items.deleted_at IS NULL
     ORDER BY z, wall_items.id`,
    [wallId]
  );
  return attachStamps(reader, rows);
}

/** Returns { id, name, items }, or null if the wall is deleted or unknown. */
export async function getWall(reader, wallId) {
  const wall = await reader.getRow(
    "SELECT id, name FROM walls WHERE id = ? AND deleted_at IS NULL",
    [wallId]
  );
  return wall ? { ...wall, items: await listWallItems(reader, wallId) } : null;
}

export async function createWall(database, name) {
  const id = database.createId();
  await database.write((transaction) => {
    const createdAt = new Date(transaction.now).toISOString();
    return saveRecord(transaction, "wall", id, { name, createdAt });
  });
  return id;
}

/** Deletes the wall and its items, and keeps their stamps. */
export function deleteWall(database, wallId) {
  return database.write(async (transaction) => {
    await deleteRecords(transaction, "wall", "id", [wallId]);
    await deleteRecords(transaction, "wallItem", "wall_id", [wallId]);
  });
}

function getWallArea(itemCount) {
  return { aspectRatio: WALL_CANVAS.aspectRatio, side: calculateWallStampRatio(itemCount) };
}

// The remaining functions resolve to their undo edits.

export function renameWall(database, wallId, name) {
  return writeEdits(database, () => [buildUpdateEdit("wall", wallId, { name })]);
}

function buildAddEdits(database, wallId, items, stampIds) {
  const area = getWallArea(items.length + stampIds.length);
  const poses = buildNewStampPoses(stampIds.length, items, area, Math.random);
  return stampIds.map((stampId, index) =>
    buildCreateEdit("wallItem", database.createId(), {
      wallId,
      stampId,
      ...poses[index],
      z: calculateFrontZ(items, index)
    })
  );
}

/** Adds the stamps in front of the other items, in the emptiest areas of the wall. */
export function addStampsToWall(database, wallId, stampIds) {
  return writeEdits(database, async (transaction) =>
    buildAddEdits(database, wallId, await listWallItems(transaction, wallId), stampIds)
  );
}

/** Adds the stamp unless the wall already shows it. */
export function putStampOnWall(database, wallId, stampId) {
  return writeEdits(database, async (transaction) => {
    const items = await listWallItems(transaction, wallId);
    const isPlaced = items.some((item) => item.stampId === stampId);
    return isPlaced ? [] : buildAddEdits(database, wallId, items, [stampId]);
  });
}

export function scatterWall(database, wallId) {
  return writeEdits(database, async (transaction) => {
    const items = await listWallItems(transaction, wallId);
    const poses = buildScatteredPoses(items.length, getWallArea(items.length), Math.random);
    return items.map((item, index) => buildUpdateEdit("wallItem", item.id, poses[index]));
  });
}
