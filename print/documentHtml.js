import { FONTS } from "../constants/theme";
import { formatStampNumber } from "../utils/stampLabels";
import { CANVAS_CSS } from "./canvasHtml";
import { buildHtml, trustHtml } from "./html";
import { STAMP_CSS, STAMP_DEFINITIONS } from "./stampHtml";

// Scripts that the embedded fonts lack fall back to the system's fonts.
const BASE_CSS = `
:root { --serif: ${FONTS.serif}, Georgia, serif; --sans: ${FONTS.semiBold}, system-ui, sans-serif; }
* { box-sizing: border-box; margin: 0; }
body {
  font-family: var(--sans);
  font-weight: 600;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1, h2, h3, .caption { font-family: var(--serif); font-weight: 600; }
figcaption { text-align: center; }
`;

export const DOCUMENT_END = trustHtml("</body></html>\n");

async function buildFontFace(readFontBase64, fontName) {
  const source = `url(data:font/ttf;base64,${await readFontBase64(fontName)})`;
  return `@font-face { font-family: ${fontName}; font-weight: 600; src: ${source}; }`;
}

/** Returns a self-contained document up to the start of its content. DOCUMENT_END closes it. */
export async function buildDocumentStart({ readFontBase64 }, title, css) {
  const fontFaces = await Promise.all(
    [FONTS.serif, FONTS.semiBold].map((fontName) => buildFontFace(readFontBase64, fontName))
  );
  return buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${trustHtml([...fontFaces, BASE_CSS, STAMP_CSS, CANVAS_CSS, css].join("\n"))}</style>
</head><body>${STAMP_DEFINITIONS}`;
}

/** The number and caption below a stamp on a month sheet. */
export function buildStampCaption(stamp, detail) {
  return buildHtml`<figcaption><p class="number">${formatStampNumber(stamp)}</p>
${stamp.caption !== "" && buildHtml`<p class="caption" dir="auto">${stamp.caption}</p>`}${detail}</figcaption>`;
}
