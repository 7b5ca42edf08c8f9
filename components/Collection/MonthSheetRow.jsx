import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useSharedQuery } from "../../hooks/useSharedQuery";
import { useTheme } from "../../hooks/useTheme";
import { SHEET_COLUMN_GAP, SHEET_PADDING } from "../../utils/sheetLayout";
import StampCell from "./StampCell";
import StampCellPlaceholder from "./StampCellPlaceholder";

export default function MonthSheetRow({
  row,
  monthQueries,
  stampSize,
  selectedIds,
  onPressStamp,
  onLongPressStamp
}) {
  const { colors } = useTheme();
  const monthStamps = useSharedQuery(monthQueries, row.month);
  // The next sheet loads before it scrolls in, so that its rows recycle cells without placeholders.
  useSharedQuery(monthQueries, row.adjacentMonth);
  const stamps = Array.from(
    { length: row.endIndex - row.startIndex },
    (_, columnIndex) => monthStamps?.[row.startIndex + columnIndex]
  );
  return (
    <View style={[styles.row, row.isLast && styles.lastRow, { backgroundColor: colors.sheet }]}>
      {/* The column index is the key, so that a recycled row reuses its cells. */}
      {stamps.map((stamp, columnIndex) =>
        stamp ? (
          <StampCell
            key={columnIndex}
            stamp={stamp}
            size={stampSize}
            isSelected={selectedIds?.includes(stamp.id)}
            onPress={onPressStamp}
            onLongPress={onLongPressStamp}
          />
        ) : (
          <StampCellPlaceholder key={columnIndex} size={stampSize} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SHEET_COLUMN_GAP,
    // Overlap the previous row, so that pixel rounding leaves no gap in the sheet.
    marginTop: -1,
    paddingTop: 3,
    paddingBottom: 10,
    paddingHorizontal: SHEET_PADDING
  },
  lastRow: {
    marginBottom: 14,
    paddingBottom: 16,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card
  }
});
