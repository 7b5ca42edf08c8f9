export function clampNumber(value, min, max) {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** formatNumber(1200) returns "1,200". */
export function formatNumber(number) {
  return number.toLocaleString("en-US");
}

export function padToTwoDigits(number) {
  return String(number).padStart(2, "0");
}
