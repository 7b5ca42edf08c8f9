import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { listStampsByMonth } from "../../db/stampQueries";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { buildMonthWeeks, listWeekdayInitials } from "../../utils/calendarMonths";
import { formatMonth } from "../../utils/dates";
import SheetHeading from "../Collection/SheetHeading";
import AppText from "../common/AppText";
import DaySlot from "./DaySlot";

export default function CalendarMonth({ month, today, weekStartIndex, slotWidth, onAddStamp }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const stamps = useLiveQuery(listStampsByMonth, month);
  const slotStyle = { width: slotWidth };

  function renderSlot(dayDate, columnIndex) {
    if (dayDate === null) {
      return <View key={columnIndex} style={slotStyle} />;
    }
    return (
      <DaySlot
        key={columnIndex}
        dayDate={dayDate}
        today={today}
        stamps={stamps?.filter((stamp) => stamp.dayDate === dayDate)}
        width={slotWidth}
        isNumberBelow={isLargeText}
        onAddStamp={onAddStamp}
      />
    );
  }

  return (
    <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
      <View style={styles.heading}>
        <SheetHeading title={formatMonth(month, "MMMM")} stampCount={stamps?.length} />
      </View>
      <View aria-hidden style={styles.week}>
        {listWeekdayInitials(weekStartIndex).map((initial, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="label"
            color="textMuted"
            style={[styles.initial, slotStyle]}
          >
            {initial}
          </AppText>
        ))}
      </View>
      {buildMonthWeeks(month, weekStartIndex).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(renderSlot)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { marginBottom: 14, paddingTop: 16, paddingBottom: 14, borderRadius: RADII.card },
  heading: { paddingHorizontal: 20, paddingBottom: 10 },
  week: { flexDirection: "row", justifyContent: "center" },
  initial: { paddingBottom: 3, textAlign: "center" }
});
