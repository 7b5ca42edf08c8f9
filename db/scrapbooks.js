import { deleteRecords, saveRecord } from "./localWrites";
import { listPageIds } from "./pages";
import { buildUpdateEdit, writeEdits } from "./reversibleEdits";
import { getStamp } from "./stampQueries";

/** Returns { id, title, pageCount } for each scrapbook, newest first. */
export function listScrapbooks(reader) {
  return reader.listRows(
    `SELECT id, title,
       (SELECT COUNT(*) FROM pages WHERE scrapbook_id = scrapbooks.id AND deleted_at IS NULL)
         AS pageCount
     FROM scrapbooks WHERE deleted_at IS NULL ORDER BY created_at DESC, id`
  );
}

/** Returns { id, title, pageIds }, or null if the scrapbook is deleted or unknown. */
export async function getScrapbook(reader, scrapbookId) {
  const scrapbook = await reader.getRow(
    "SELECT id, title FROM scrapbooks WHERE id = ? AND deleted_at IS NULL",
    [scrapbookId]
  );
  return scrapbook ? { ...scrapbook, pageIds: await listPageIds(reader, scrapbookId) } : null;
}

/** Returns the first stamp in the scrapbook, or null. */
export async function getCoverStamp(reader, scrapbookId) {
  const element = await reader.getRow(
    `SELECT stamp_id AS stampId FROM pages
     JOIN page_elements ON page_id = pages.id AND page_elements.deleted_at IS NULL
     JOIN stamps ON stamps.id = stamp_id AND stamps.deleted_at IS NULL
     WHERE scrapbook_id = ? AND pages.deleted_at IS NULL
     ORDER BY page_order, pages.id, z, page_elements.id LIMIT 1`,
    [scrapbookId]
  );
  return element ? getStamp(reader, element.stampId) : null;
}

/** Creates a scrapbook with one empty page. Returns its id. */
export async function createScrapbook(database, title) {
  const scrapbookId = database.createId();
  await database.write(async (transaction) => {
    const createdAt = new Date(transaction.now).toISOString();
    await saveRecord(transaction, "scrapbook", scrapbookId, { title, createdAt });
    await saveRecord(transaction, "page", database.createId(), { scrapbookId, order: 0 });
  });
  return scrapbookId;
}

/** Resolves to the undo edits. */
export function renameScrapbook(database, scrapbookId, title) {
  return writeEdits(database, () => [buildUpdateEdit("scrapbook", scrapbookId, { title })]);
}

/** Deletes the scrapbook with its pages and their elements, and keeps the stamps. */
export function deleteScrapbook(database, scrapbookId) {
  return database.write(async (transaction) => {
    await deleteRecords(transaction, "scrapbook", "id", [scrapbookId]);
    const pageIds = await deleteRecords(transaction, "page", "scrapbook_id", [scrapbookId]);
    await deleteRecords(transaction, "pageElement", "page_id", pageIds);
  });
}
