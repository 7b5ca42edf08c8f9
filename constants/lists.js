/** FlashList's `maintainVisibleContentPosition`: a new first row belongs on screen, not above it. */
export const NO_SCROLL_ANCHORING = { disabled: true };
