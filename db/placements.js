/**
 * Returns where any of `stampIds` is placed:
 * { walls: [{ id, name }], pages: [{ id, scrapbookTitle, pageNumber }] }.
 */
export async function listStampPlacements(reader, stampIds) {
  const parameters = [JSON.stringify(stampIds)];
  const walls = await reader.listRows(
    `SELECT id, name FROM walls
     WHERE deleted_at IS NULL AND id IN (
       SELECT wall_id FROM wall_items
       WHERE deleted_at IS NULL AND stamp_id IN (SELECT value FROM json_each(?))
     )
     ORDER BY created_at, id`,
    parameters
  );
  const pages = await reader.listRows(
    `SELECT pages.id, scrapbooks.title AS scrapbookTitle,
       (
         SELECT COUNT(*) FROM pages AS earlier
         WHERE earlier.deleted_at IS NULL
           AND earlier.scrapbook_id = pages.scrapbook_id
           AND (earlier.page_order, earlier.id) <= (pages.page_order, pages.id)
       ) AS pageNumber
     FROM pages
     JOIN scrapbooks ON scrapbooks.id = pages.scrapbook_id AND scrapbooks.deleted_at IS NULL
     WHERE pages.deleted_at IS NULL AND pages.id IN (
       SELECT page_id FROM page_elements
       WHERE deleted_at IS NULL AND stamp_id IN (SELECT value FROM json_each(?))
     )
     ORDER BY scrapbooks.created_at, scrapbooks.id, pageNumber`,
    parameters
  );
  return { walls, pages };
}
