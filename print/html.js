const ESCAPE_SEQUENCES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class TrustedHtml {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => ESCAPE_SEQUENCES[character]);
}

function serializeValue(value) {
  if (value instanceof TrustedHtml) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join("");
  }
  return value === null || value === undefined || value === false ? "" : escapeHtml(`${value}`);
}

/** Marks the app's own markup or CSS as exempt from escaping. Never pass it a user's text. */
export function trustHtml(source) {
  return new TrustedHtml(source);
}

/**
 * A template tag that escapes every value, except the results of `buildHtml` and `trustHtml`.
 * Arrays are concatenated, and null, undefined and false produce nothing.
 */
export function buildHtml(literals, ...values) {
  return trustHtml(
    literals.map((literal, index) => literal + serializeValue(values[index])).join("")
  );
}

export function formatPercentage(fraction) {
  return `${Number((fraction * 100).toFixed(3))}%`;
}
