// `photoUrls` maps a stamp id to the URL of its photo.
import { PAPER_COLORS } from "../constants/theme";
import {
  calculateWallStampRatio,
  getElementSize,
  PAGE_CANVAS,
  PAGE_STAMP_RATIO,
  PAGE_TEXT_RATIOS,
  WALL_CANVAS
} from "../utils/canvas/canvasGeometry";
import { fitSignature } from "../utils/signaturePath";
import { buildHtml, formatPercentage } from "./html";
import { buildStampHtml } from "./stampHtml";

// A stamp at least this wide, as a fraction of the canvas, has cancellation waves.
const MIN_STAMP_RATIO_FOR_WAVES = 0.48;

// The unit cqw is 1% of the width of the enclosing .canvas.
export const CANVAS_CSS = `
.canvas { container-type: inline-size; }
.wall, .page { position: relative; overflow: hidden; }
.wall {
  aspect-ratio: ${WALL_CANVAS.aspectRatio};
  border-radius: 8cqw;
  background: radial-gradient(circle, ${PAPER_COLORS.inkMuted}33 0.3cqw, transparent 0.4cqw)
    0 0 / 6.667cqw 6.667cqw ${PAPER_COLORS.wall};
}
.page {
  aspect-ratio: ${PAGE_CANVAS.aspectRatio};
  border-radius: 2cqw 6cqw 6cqw 2cqw;
  color: ${PAPER_COLORS.ink};
  background: linear-gradient(90deg, ${PAPER_COLORS.wall}, ${PAPER_COLORS.page} 5%);
}
.element { position: absolute; }
.page-text {
  color: ${PAPER_COLORS.postmark};
  font: 600 ${PAGE_TEXT_RATIOS.fontSize * 100}cqw / ${PAGE_TEXT_RATIOS.lineHeight * 100}cqw var(--serif);
  text-align: center;
  white-space: pre-wrap;
}
.signature { display: block; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
`;

export function buildSignatureHtml(strokes) {
  const { path, viewBox, strokeWidth } = fitSignature(strokes);
  return buildHtml`<svg class="signature" role="img" aria-label="Signature" viewBox="${viewBox}"><path d="${path}" stroke-width="${strokeWidth}"/></svg>`;
}

function buildElementContent(element, { stampRatio, photoUrls, signatureStrokes }) {
  if (element.kind === "stamp") {
    const hasWaves = stampRatio * element.scale >= MIN_STAMP_RATIO_FOR_WAVES;
    return buildStampHtml(element.stamp, photoUrls.get(element.stamp.id), hasWaves);
  }
  if (element.kind === "text") {
    return buildHtml`<p class="page-text" dir="auto">${element.text}</p>`;
  }
  return signatureStrokes && buildSignatureHtml(signatureStrokes);
}

function buildCanvasHtml(className, elements, options) {
  const elementsHtml = elements.map((element) => {
    const style = [
      `left:${formatPercentage(element.x)}`,
      `top:${formatPercentage(element.y)}`,
      `width:${formatPercentage(getElementSize(element.kind, options.stampRatio).width)}`,
      `transform:translate(-50%,-50%) rotate(${element.rotationDeg}deg) scale(${element.scale})`
    ].join(";");
    return buildHtml`<div class="element" style="${style}">${buildElementContent(element, options)}</div>`;
  });
  return buildHtml`<div class="canvas"><div class="${className}">${elementsHtml}</div></div>`;
}

export function buildWallHtml(items, photoUrls) {
  const stampRatio = calculateWallStampRatio(items.length);
  return buildCanvasHtml("wall", items, { stampRatio, photoUrls });
}

export function buildPageHtml(elements, photoUrls, signatureStrokes) {
  const options = { stampRatio: PAGE_STAMP_RATIO, photoUrls, signatureStrokes };
  return buildCanvasHtml("page", elements, options);
}
