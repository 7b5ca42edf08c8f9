import {
  estimateTextHeight,
  PAGE_CANVAS,
  PAGE_SIGNATURE_RATIO,
  PAGE_STAMP_RATIO,
  PAGE_TEXT_RATIOS
} from "../utils/canvas/canvasGeometry";
import { buildNewStampPoses, findOpenPoses } from "../utils/canvas/canvasLayout";
import { clampNumber } from "../utils/numbers";
import { attachStamps, calculateFrontZ } from "./canvasElements";
import { listLiveRecords } from "./localWrites";
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdit, writeEdits } from "./reversibleEdits";

// Text and signatures are tilted by this fraction of a stamp's tilt, so that they read easily.
const TEXT_TILT_RATIO = 0.25;
// This many stamps fit on a page at scale 1.
const FULL_SIZE_STAMP_COUNT = 3;

/** Returns the ids of the scrapbook's pages in reading order. */
export async function listPageIds(reader, scrapbookId) {
  const rows = await reader.listRows(
    `SELECT pages.id FROM pages
     JOIN scrapbooks ON scrapbooks.id = scrapbook_id AND scrapbooks.deleted_at IS NULL
     WHERE scrapbook_id = ? AND pages.deleted_at IS NULL
     ORDER BY page_order, pages.id`,
    [scrapbookId]
  );
  return rows.map((row) => row.id);
}

/** Returns { id, kind, stamp, text, x, y, rotationDeg, scale, z } from back to front. */
export async function listPageElements(reader, pageId) {
  const rows = await reader.listRows(
    `SELECT page_elements.id, kind, stamp_id AS stampId, text, x, y,
       rotation_deg AS rotationDeg, scale, z
     FROM page_elements
     JOIN pages ON pages.id = page_id AND pages.deleted_at IS NULL
     JOIN scrapbooks ON scrapbooks.id = scrapbook_id AND scrapbooks.deleted_at IS NULL
     WHERE page_id = ? AND page_elements.deleted_at IS NULL
     ORDER BY z, page_elements.id`,
    [pageId]
  );
  return attachStamps(reader, rows);
}

/** Returns { id, elements } for each page in reading order. */
export async function listPages(reader, scrapbookId) {
  const pageIds = await listPageIds(reader, scrapbookId);
  return Promise.all(
    pageIds.map(async (id) => ({ id, elements: await listPageElements(reader, id) }))
  );
}

// Numbering every page also resolves equal `order` values that two devices assigned offline.
function buildOrderEdits(pageIds) {
  return pageIds.map((id, order) => buildUpdateEdit("page", id, { order }));
}

// The remaining functions resolve to their undo edits.

/** Appends an empty page with the id `pageId`. */
export function addPage(database, scrapbookId, pageId) {
  return writeEdits(database, async (transaction) => {
    const pageIds = await listPageIds(transaction, scrapbookId);
    return [
      ...buildOrderEdits(pageIds),
      buildCreateEdit("page", pageId, { scrapbookId, order: pageIds.length })
    ];
  });
}

export function movePage(database, scrapbookId, pageId, targetIndex) {
  return writeEdits(database, async (transaction) => {
    const pageIds = (await listPageIds(transaction, scrapbookId)).filter((id) => id !== pageId);
    pageIds.splice(targetIndex, 0, pageId);
    return buildOrderEdits(pageIds);
  });
}

export function deletePage(database, pageId) {
  return writeEdits(database, async (transaction) => {
    const elements = await listLiveRecords(transaction, "pageElement", "page_id", [pageId]);
    return [
      ...elements.map(({ id }) => buildDeleteEdit("pageElement", id)),
      buildDeleteEdit("page", pageId)
    ];
  });
}

function addElements(database, pageId, contents, buildPoses) {
  return writeEdits(database, async (transaction) => {
    const elements = await listPageElements(transaction, pageId);
    const poses = buildPoses(elements);
    return contents.map((content, index) =>
      buildCreateEdit("pageElement", database.createId(), {
        pageId,
        stampId: null,
        text: null,
        ...content,
        ...poses[index],
        z: calculateFrontZ(elements, index)
      })
    );
  });
}

/** Adds the stamps in the emptiest areas of the page, smaller when many are added at once. */
export function addStampsToPage(database, pageId, stampIds) {
  const fittingScale = Math.sqrt(FULL_SIZE_STAMP_COUNT / stampIds.length);
  const scale = clampNumber(fittingScale, PAGE_CANVAS.minScale, 1);
  const area = { aspectRatio: PAGE_CANVAS.aspectRatio, side: PAGE_STAMP_RATIO * scale };
  const contents = stampIds.map((stampId) => ({ kind: "stamp", stampId, scale }));
  return addElements(database, pageId, contents, (elements) =>
    buildNewStampPoses(stampIds.length, elements, area, Math.random)
  );
}

function addTextOrSignature(database, pageId, content, side) {
  const area = { aspectRatio: PAGE_CANVAS.aspectRatio, side };
  return addElements(database, pageId, [{ ...content, scale: 1 }], (elements) =>
    findOpenPoses(1, elements, area, Math.random).map((pose) => ({
      ...pose,
      rotationDeg: pose.rotationDeg * TEXT_TILT_RATIO
    }))
  );
}

export function addTextToPage(database, pageId, text) {
  const side = Math.max(PAGE_TEXT_RATIOS.maxWidth, estimateTextHeight(text));
  return addTextOrSignature(database, pageId, { kind: "text", text }, side);
}

export function addSignatureToPage(database, pageId) {
  return addTextOrSignature(database, pageId, { kind: "signature" }, PAGE_SIGNATURE_RATIO);
}
