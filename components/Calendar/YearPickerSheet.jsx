import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTERS, RADII } from "../../constants/theme";
import { listMonthCounts } from "../../db/stampQueries";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { listYearCounts } from "../../utils/calendarMonths";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import BottomSheet from "../Modal/BottomSheet";

export default function YearPickerSheet({ year: selectedYear, lastYear, onChange, onClosed }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const monthCounts = useLiveQuery(listMonthCounts);
  const [isVisible, setIsVisible] = useState(true);

  function chooseYear(year) {
    setIsVisible(false);
    onChange(year);
  }

  function renderYear({ year, stampCount }) {
    const isSelected = year === selectedYear;
    const countText = stampCount === 0 ? "No stamps" : formatCount(stampCount, "stamp");
    const surfaceColor = stampCount === 0 ? colors.chip : colors.sheet;
    return (
      <View key={year} style={[styles.cell, { width: isLargeText ? "50%" : "33.33%" }]}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={`${year}, ${countText}`}
          onPress={() => chooseYear(year)}
          style={[styles.year, { backgroundColor: isSelected ? colors.primary : surfaceColor }]}
        >
          <AppText variant="heading" color={isSelected ? "onPrimary" : "text"}>
            {year}
          </AppText>
          <AppText
            variant="label"
            color={isSelected ? "onPrimary" : "textMuted"}
            style={styles.count}
          >
            {countText}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <BottomSheet
      title="Choose a year"
      isVisible={isVisible && monthCounts !== undefined}
      onDismiss={() => setIsVisible(false)}
      onHidden={onClosed}
    >
      <ScrollView contentContainerStyle={styles.grid}>
        {monthCounts && listYearCounts(monthCounts, { selectedYear, lastYear }).map(renderYear)}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: GUTTERS.card - 5, paddingTop: 4 },
  cell: { padding: 5 },
  year: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 14,
    borderRadius: RADII.input
  },
  count: { textAlign: "center" }
});
