// Operations shared by wall items and page elements; `type` is "wallItem" or "pageElement". Each
// write resolves to its undo edits.
import { buildDeleteEdit, buildUpdateEdit, writeEdits } from "./reversibleEdits";
import { listStampsByIds } from "./stampQueries";

const MAX_Z = 2 ** 31 - 1;

/** Adds `stamp` to each row, and drops the rows whose stamp is deleted or has not synced yet. */
export async function attachStamps(reader, rows) {
  const stampIds = rows.map((row) => row.stampId).filter(Boolean);
  const stamps = await listStampsByIds(reader, stampIds);
  const stampsById = new Map(stamps.map((stamp) => [stamp.id, stamp]));
  return rows
    .filter(({ stampId }) => stampId === null || stampsById.has(stampId))
    .map((row) => ({ ...row, stamp: stampsById.get(row.stampId) ?? null }));
}

/** Returns the `z` of the `index`th element added in front of `elements` (back to front). */
export function calculateFrontZ(elements, index = 0) {
  return Math.min(MAX_Z, (elements.at(-1)?.z ?? 0) + 1 + index);
}

export function updateElement(database, type, elementId, changes) {
  return writeEdits(database, () => [buildUpdateEdit(type, elementId, changes)]);
}

export function removeElement(database, type, elementId) {
  return writeEdits(database, () => [buildDeleteEdit(type, elementId)]);
}
