import { GUTTERS } from "../constants/theme";

export const SHEET_PADDING = 18;
export const SHEET_COLUMN_GAP = 10;

const MIN_COLUMN_COUNT = 3;
const MAX_STAMP_SIZE = 130;

/** Returns the grid of a month sheet in a list that is `listWidth` points wide. */
export function calculateSheetGrid(listWidth) {
  const gridWidth = listWidth - 2 * (GUTTERS.card + SHEET_PADDING) + SHEET_COLUMN_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(gridWidth / (MAX_STAMP_SIZE + SHEET_COLUMN_GAP))
  );
  return { columnCount, stampSize: Math.floor(gridWidth / columnCount) - SHEET_COLUMN_GAP };
}

/** Returns a header row and the stamp rows of each month, without reading any stamp. */
export function buildSheetRows(monthCounts, columnCount) {
  const rows = [];
  for (const { month, stampCount } of monthCounts) {
    rows.push({ type: "header", key: month, month, stampCount });
    for (let startIndex = 0; startIndex < stampCount; startIndex += columnCount) {
      const endIndex = Math.min(startIndex + columnCount, stampCount);
      const isLast = endIndex === stampCount;
      rows.push({
        type: "stamps",
        key: `${month}/${startIndex}`,
        month,
        startIndex,
        endIndex,
        isLast
      });
    }
  }
  return rows;
}
