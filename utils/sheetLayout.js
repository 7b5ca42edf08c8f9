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

/**
 * Returns a header row and the stamp rows of each month, without reading any stamp. A stamp row's
 * `adjacentMonth` is the month of the nearer neighboring sheet, or its own at either end of the list.
 */
export function buildSheetRows(monthCounts, columnCount) {
  const rows = [];
  monthCounts.forEach(({ month, stampCount }, monthIndex) => {
    rows.push({ type: "header", key: month, month, stampCount });
    for (let startIndex = 0; startIndex < stampCount; startIndex += columnCount) {
      const endIndex = Math.min(startIndex + columnCount, stampCount);
      const adjacentIndex = monthIndex + (endIndex > stampCount / 2 ? 1 : -1);
      rows.push({
        type: "stamps",
        key: `${month}/${startIndex}`,
        month,
        adjacentMonth: monthCounts[adjacentIndex]?.month ?? month,
        startIndex,
        endIndex,
        isLast: endIndex === stampCount
      });
    }
  });
  return rows;
}
