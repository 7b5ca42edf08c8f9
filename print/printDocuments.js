// Builds the HTML of each PDF. A function resolves to { title, html }, or to null if its subject
// is empty or deleted.
import { LIGHT_COLORS } from "../constants/theme";
import { listPages } from "../db/pages";
import { getScrapbook } from "../db/scrapbooks";
import { getSignatureStrokes } from "../db/signature";
import { listStampsByMonth } from "../db/stampQueries";
import { PAGE_STAMP_RATIO } from "../utils/canvas/canvasGeometry";
import { formatMonth } from "../utils/dates";
import { formatCount } from "../utils/text";
import { buildPageHtml } from "./canvasHtml";
import { buildDocumentStart, buildStampCaption, DOCUMENT_END } from "./documentHtml";
import { buildHtml } from "./html";
import { loadPhotoDataUrls } from "./photoDataUrls";
import { buildStampHtml } from "./stampHtml";

/** A4, in points. */
export const PAPER_SIZE = { width: 595, height: 842 };

// Both give about 250 dots per inch on paper.
const SHEET_PHOTO_SIDE_PX = 480;
const PAGE_WIDTH_PX = 1500;
const MAX_STAMPS_ON_SMALL_SHEET = 9;
// UTF-8 length approximates printed width: a CJK character or an emoji has more bytes and is wider.
const MAX_FULL_SIZE_CAPTION_BYTES = 90;

// iOS and Android map CSS pixels to points differently, so every length is relative to the paper's
// width (cqw). The paper is slightly shorter than A4, so that rounding never adds a blank page.
// Chromium prints blank pages if an absolutely positioned element is a query container.
const PRINT_CSS = `
@page { size: A4; margin: 0; }
body { color: ${LIGHT_COLORS.text}; }
.paper-page { container-type: inline-size; position: relative; aspect-ratio: 210 / 293; overflow: hidden; break-inside: avoid; }
.paper-page + .paper-page { break-before: page; }
.sheet { height: 124.5cqw; margin: 6cqw 6cqw 0; padding: 4cqw 4cqw 2cqw; display: flex; flex-direction: column; border-radius: 3.5cqw; background: ${LIGHT_COLORS.sheet}; }
.sheet header { display: flex; align-items: baseline; justify-content: space-between; padding: 0 1cqw 1.6cqw; margin-bottom: 3cqw; border-bottom: 0.15cqw solid ${LIGHT_COLORS.accent}; }
.sheet h1 { font-size: 4.6cqw; }
.sheet header p { font-size: 1.6cqw; color: ${LIGHT_COLORS.textMuted}; }
.slots { flex: 1; min-height: 0; display: grid; grid-template: repeat(var(--side), minmax(0, 1fr)) / repeat(var(--side), minmax(0, 1fr)); column-gap: 1cqw; }
figure { container-type: inline-size; }
figure .stamp { width: 84%; margin: 0 auto 7cqw; }
.number { font-size: 5.6cqw; color: ${LIGHT_COLORS.textMuted}; }
.caption { margin-top: 1.5cqw; font-size: 7cqw; line-height: 1.2; }
.long .caption { font-size: 5.4cqw; line-height: 1.15; }
.paper-page > .canvas { margin: 6cqw 6cqw 0; }
footer { position: absolute; left: 8cqw; right: 8cqw; bottom: 4.4cqw; display: flex; justify-content: space-between; gap: 4cqw; font: 600 1.6cqw var(--serif); color: ${LIGHT_COLORS.textMuted}; }
footer :last-child { flex: none; }
`;

async function buildPrintDocument(services, title, footerText, pageContents) {
  const pages = pageContents.map(
    (content, index) =>
      buildHtml`<section class="paper-page">${content}<footer><p dir="auto">${footerText}</p><p>${index + 1} / ${pageContents.length}</p></footer></section>`
  );
  const documentStart = await buildDocumentStart(services, title, PRINT_CSS);
  return { title, html: buildHtml`${documentStart}${pages}${DOCUMENT_END}`.toString() };
}

function buildSlotHtml(stamp, photoUrls) {
  const isLong = new TextEncoder().encode(stamp.caption).length > MAX_FULL_SIZE_CAPTION_BYTES;
  return buildHtml`<figure class="${isLong && "long"}">${buildStampHtml(stamp, photoUrls.get(stamp.id))}${buildStampCaption(stamp)}</figure>`;
}

export async function buildMonthDocument(services, reader, month, signal) {
  const stamps = await listStampsByMonth(reader, month);
  if (stamps.length === 0) {
    return null;
  }
  const photoRequests = stamps.map((stamp) => ({ stamp, sidePx: SHEET_PHOTO_SIDE_PX }));
  const photoUrls = await loadPhotoDataUrls(services, photoRequests, signal);
  const title = formatMonth(month);
  const slotsPerSide = stamps.length <= MAX_STAMPS_ON_SMALL_SHEET ? 3 : 4;
  const slots = stamps.map((stamp) => buildSlotHtml(stamp, photoUrls));
  const sheets = [];
  while (slots.length > 0) {
    sheets.push(buildHtml`<div class="sheet">
<header><h1>${title}</h1><p>${formatCount(stamps.length, "stamp")}</p></header>
<div class="slots" style="--side:${slotsPerSide}">${slots.splice(0, slotsPerSide ** 2)}</div></div>`);
  }
  return buildPrintDocument(services, title, "Stamplet", sheets);
}

export async function buildScrapbookDocument(services, reader, scrapbookId, signal) {
  const scrapbook = await getScrapbook(reader, scrapbookId);
  const pages = await listPages(reader, scrapbookId);
  if (pages.every((page) => page.elements.length === 0)) {
    return null;
  }
  const photoRequests = pages
    .flatMap((page) => page.elements)
    .filter((element) => element.kind === "stamp")
    .map(({ stamp, scale }) => ({ stamp, sidePx: PAGE_WIDTH_PX * PAGE_STAMP_RATIO * scale }));
  const photoUrls = await loadPhotoDataUrls(services, photoRequests, signal);
  const strokes = await getSignatureStrokes(reader);
  const contents = pages.map((page) => buildPageHtml(page.elements, photoUrls, strokes));
  return buildPrintDocument(services, scrapbook.title, scrapbook.title, contents);
}
