import { FlashList } from "@shopify/flash-list";
import { useCalendars } from "expo-localization";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { GUTTERS, MIN_TARGET_SIZE } from "../../constants/theme";
import { useStampCreation } from "../../hooks/editor/useStampCreation";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useFontScale } from "../../hooks/useFontScale";
import { DAYS_PER_WEEK, getInitialMonthIndex, listMonthsOfYear } from "../../utils/calendarMonths";
import CalendarMonth from "./CalendarMonth";

const SHEET_PADDING = 14;
const MIN_GUTTER = 2;
// expo-localization numbers weekdays from 1 (Sunday), and reports null when it cannot tell.
const DEFAULT_FIRST_WEEKDAY = 2;

/** On a narrow phone the gutter and padding shrink, so that slots keep the minimum target size. */
function calculateSlotLayout(contentWidth) {
  const slotWidth = Math.max(
    MIN_TARGET_SIZE,
    Math.floor((contentWidth - 2 * (GUTTERS.card + SHEET_PADDING)) / DAYS_PER_WEEK)
  );
  const sideWidth = (contentWidth - slotWidth * DAYS_PER_WEEK) / 2;
  const gutter = Math.min(GUTTERS.card, Math.max(MIN_GUTTER, sideWidth - SHEET_PADDING));
  return { slotWidth, gutter };
}

/** The month sheets of `year`, virtualized. The scroll position is set on mount only. */
export default function CalendarYear({ year, today }) {
  const [{ firstWeekday }] = useCalendars();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const contentWidth = useContentWidth();
  const makeStamp = useStampCreation();
  const months = useMemo(() => listMonthsOfYear(year), [year]);
  const { slotWidth, gutter } = calculateSlotLayout(contentWidth);
  const [initialMonthIndex] = useState(() =>
    getInitialMonthIndex({
      year,
      today,
      canFitTwoMonths: height >= 2.1 * contentWidth * fontScale
    })
  );

  return (
    <FlashList
      data={months}
      initialScrollIndex={initialMonthIndex}
      keyExtractor={(month) => month}
      renderItem={({ item: month }) => (
        <CalendarMonth
          month={month}
          today={today}
          weekStartIndex={(firstWeekday ?? DEFAULT_FIRST_WEEKDAY) - 1}
          slotWidth={slotWidth}
          onAddStamp={(dayDate) => makeStamp({ dayDate })}
        />
      )}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    />
  );
}
