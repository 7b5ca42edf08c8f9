import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { NO_SCROLL_ANCHORING } from "../../constants/lists";
import { GUTTERS } from "../../constants/theme";
import { useDatabase } from "../../contexts/DatabaseContext";
import { createSharedQueries } from "../../db/sharedQueries";
import { listMonthCounts, listStampsByMonth } from "../../db/stampQueries";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { buildSheetRows, calculateSheetGrid } from "../../utils/sheetLayout";
import LoadingState from "../common/LoadingState";
import MonthSheetHeader from "./MonthSheetHeader";
import MonthSheetRow from "./MonthSheetRow";

const getRowKey = (row) => row.key;
// A row is recycled only for one with as many cells, so that scrolling mounts no cell.
const getRowType = (row) => (row.type === "header" ? "header" : row.endIndex - row.startIndex);

/**
 * The stamps of `albumId` (null for all) on month sheets, newest month first. The list is laid out
 * from month counts, and only months at or next to a mounted row are loaded.
 *
 * With `selectedIds` (an array) each stamp is a checkbox. `onPressStamp(stamp, viewRef)` and
 * `onLongPressStamp(stamp)` should be stable, because the cells are memoized.
 */
export default function MonthSheetList({
  ref,
  albumId = null,
  selectedIds = null,
  emptyState,
  onPressStamp,
  onLongPressStamp,
  onPrintMonth
}) {
  const database = useDatabase();
  const monthCounts = useLiveQuery(listMonthCounts, albumId);
  const { columnCount, stampSize } = calculateSheetGrid(useContentWidth());
  const rows = useMemo(
    () => monthCounts && buildSheetRows(monthCounts, columnCount),
    [monthCounts, columnCount]
  );
  const monthQueries = useMemo(
    () =>
      createSharedQueries(database, (reader, month) => listStampsByMonth(reader, month, albumId)),
    [database, albumId]
  );

  if (!rows) {
    return <LoadingState />;
  }
  if (rows.length === 0) {
    return emptyState;
  }

  function renderRow({ item: row }) {
    return row.type === "header" ? (
      <MonthSheetHeader month={row.month} stampCount={row.stampCount} onPrint={onPrintMonth} />
    ) : (
      <MonthSheetRow
        row={row}
        monthQueries={monthQueries}
        stampSize={stampSize}
        selectedIds={selectedIds}
        onPressStamp={onPressStamp}
        onLongPressStamp={onLongPressStamp}
      />
    );
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTERS.card }
});
