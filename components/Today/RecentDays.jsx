import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useIsLargeText } from "../../hooks/useFontScale";
import { formatDayDate } from "../../utils/dates";
import DaySlot from "../Calendar/DaySlot";
import AppText from "../common/AppText";

const SIDE_MARGIN = 20;

/** A row of slots for `dayDates`, filled from `stamps`. */
export default function RecentDays({ dayDates, today, stamps, onAddStamp }) {
  const isLargeText = useIsLargeText();
  const availableWidth = useContentWidth() - 2 * SIDE_MARGIN;
  const columnWidth = Math.max(availableWidth / dayDates.length, MIN_TARGET_SIZE);
  return (
    <View style={styles.row}>
      {dayDates.map((dayDate) => (
        <View key={dayDate} style={styles.column}>
          <AppText aria-hidden variant="label" color={dayDate === today ? "primary" : "textMuted"}>
            {formatDayDate(dayDate, "EEEEE")}
          </AppText>
          <DaySlot
            dayDate={dayDate}
            today={today}
            stamps={stamps.filter((stamp) => stamp.dayDate === dayDate)}
            width={columnWidth}
            isNumberBelow={isLargeText}
            onAddStamp={onAddStamp}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", marginTop: 22 },
  column: { alignItems: "center", gap: 4 }
});
