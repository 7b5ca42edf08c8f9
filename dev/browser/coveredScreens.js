const COVERED_SCREEN_CSS = `
  div[style*="display: none"]:is([aria-hidden="true"], :has(> [aria-hidden="true"])) {
    display: flex !important;
    visibility: hidden !important;
  }`;

/**
 * Makes a covered screen keep its layout, as it does on a phone. The web navigator hides it with
 * `display: none`, under which FlashList measures every row as 0 px high and mounts them all.
 */
export function preserveCoveredScreenLayout() {
  const style = document.createElement("style");
  style.textContent = COVERED_SCREEN_CSS;
  document.head.append(style);
}
