import { PAPER_COLORS } from "../constants/theme";
import { buildPostmarkLabels, POSTMARK_GEOMETRY, POSTMARK_UNITS } from "../utils/postmarkGeometry";
import {
  PERFORATION_PATH,
  PHOTO_INSET_RATIO,
  POSTMARK_CENTER_RATIO,
  POSTMARK_SIZE_RATIO,
  SHADOW_LAYERS,
  STAMP_UNITS
} from "../utils/stampGeometry";
import { describeStamp } from "../utils/stampLabels";
import { buildHtml, formatPercentage } from "./html";

const { outerRing, innerRing, dot, day, month, year } = POSTMARK_GEOMETRY;
const INK = PAPER_COLORS.postmark;
const POSTMARK_VIEW_BOX = [-0.5, -0.5, 1, 1].map((ratio) => ratio * POSTMARK_UNITS).join(" ");

export const STAMP_CSS = `
.definitions { position: absolute; width: 0; height: 0; }
.stamp { position: relative; aspect-ratio: 1; }
.stamp > * { position: absolute; }
.stamp svg { overflow: visible; }
.paper { top: 0; left: 0; width: 100%; height: 100%; }
.photo {
  top: ${formatPercentage(PHOTO_INSET_RATIO)};
  left: ${formatPercentage(PHOTO_INSET_RATIO)};
  width: ${formatPercentage(1 - 2 * PHOTO_INSET_RATIO)};
  height: ${formatPercentage(1 - 2 * PHOTO_INSET_RATIO)};
  object-fit: cover;
  background: linear-gradient(135deg, ${PAPER_COLORS.photoPlaceholderStart}, ${PAPER_COLORS.photoPlaceholderEnd});
}
.postmark {
  top: ${formatPercentage(POSTMARK_CENTER_RATIO - POSTMARK_SIZE_RATIO / 2)};
  left: ${formatPercentage(POSTMARK_CENTER_RATIO - POSTMARK_SIZE_RATIO / 2)};
  width: ${formatPercentage(POSTMARK_SIZE_RATIO)};
  height: ${formatPercentage(POSTMARK_SIZE_RATIO)};
  fill: ${INK};
  font-family: var(--sans);
  font-weight: 600;
  text-anchor: middle;
}
.postmark .day { font-family: var(--serif); }
`;

/** The shapes that every stamp refers to. A document includes them once. */
export const STAMP_DEFINITIONS = buildHtml`<svg class="definitions" aria-hidden="true"><defs>
<path id="perforation" d="${PERFORATION_PATH}"/>
<g id="paper">${SHADOW_LAYERS.map(
  ({ transform, fillOpacity }) =>
    buildHtml`<use href="#perforation" transform="${transform}" fill="${PAPER_COLORS.shadow}" fill-opacity="${fillOpacity}"/>`
)}<use href="#perforation" fill="${PAPER_COLORS.stamp}"/></g>
<g id="rings">
<circle r="${outerRing.radius}" fill="${PAPER_COLORS.stamp}" fill-opacity="${POSTMARK_GEOMETRY.paperOpacity}" stroke="${INK}" stroke-width="${outerRing.strokeWidth}"/>
<circle r="${innerRing.radius}" fill="none" stroke="${INK}" stroke-width="${innerRing.strokeWidth}"/>
<circle cx="${-dot.offset}" r="${dot.radius}"/><circle cx="${dot.offset}" r="${dot.radius}"/>
</g>
<path id="waves" d="${POSTMARK_GEOMETRY.wavePath}" fill="none" stroke="${INK}" stroke-width="${POSTMARK_GEOMETRY.waveStrokeWidth}" stroke-linecap="round"/>
<path id="upper-arc" d="${POSTMARK_GEOMETRY.upperArcPath}"/>
<path id="lower-arc" d="${POSTMARK_GEOMETRY.lowerArcPath}"/>
</defs></svg>`;

function buildArcText(arcId, { text, fontSize, letterSpacing }) {
  return buildHtml`<text font-size="${fontSize.toFixed(2)}" letter-spacing="${letterSpacing.toFixed(2)}"><textPath href="#${arcId}" startOffset="50%">${text}</textPath></text>`;
}

function buildPostmarkHtml({ dayDate, postmarkCity }, hasWaves) {
  const labels = buildPostmarkLabels(dayDate, postmarkCity);
  return buildHtml`<svg class="postmark" viewBox="${POSTMARK_VIEW_BOX}"><g transform="rotate(${POSTMARK_GEOMETRY.rotationDeg})">
${hasWaves && buildHtml`<use href="#waves"/>`}<use href="#rings"/>
<text class="day" y="${day.y}" font-size="${day.fontSize}">${labels.day}</text>
<text y="${month.y}" font-size="${month.fontSize}" letter-spacing="${month.letterSpacing}">${labels.month}</text>
${buildArcText("lower-arc", { ...year, text: labels.year })}${labels.city && buildArcText("upper-arc", labels.city)}
</g></svg>`;
}

/** A stamp as wide as its parent. Without `photoUrl` it shows the placeholder gradient. */
export function buildStampHtml(stamp, photoUrl, hasWaves = false) {
  // A PDF renderer does not wait for lazy images; its photos are data URLs, so they load eagerly.
  const loading = photoUrl?.startsWith("data:") ? "eager" : "lazy";
  const photo = photoUrl
    ? buildHtml`<img class="photo" loading="${loading}" alt="" src="${photoUrl}">`
    : buildHtml`<div class="photo"></div>`;
  return buildHtml`<div class="stamp" role="img" aria-label="${describeStamp(stamp)}">
<svg class="paper" viewBox="0 0 ${STAMP_UNITS} ${STAMP_UNITS}"><use href="#paper"/></svg>
${photo}${buildPostmarkHtml(stamp, hasWaves)}</div>`;
}
