import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useStampViewer } from "../../contexts/StampViewerContext";
import { useTheme } from "../../hooks/useTheme";
import { describeDay } from "../../utils/stampLabels";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import DayThumbnail from "./DayThumbnail";

const SLOT_GAP = 5;

/**
 * One day in a column of `width` points. `stamps` are the day's, oldest first, or undefined while
 * they load. A filled slot opens them, an empty one calls `onAddStamp(dayDate)`, and an empty
 * future one is disabled. `isNumberBelow` moves the day number out of the slot, for large text.
 */
export default function DaySlot({ dayDate, today, stamps, width, isNumberBelow, onAddStamp }) {
  const { colors } = useTheme();
  const { openStamps } = useStampViewer();
  const faceRef = useRef(null);
  const size = Math.floor(width) - SLOT_GAP;
  const dayNumber = Number(dayDate.slice(-2));
  const isFilled = stamps?.length > 0;
  const isToday = dayDate === today;
  const isDisabled = !isFilled && (stamps === undefined || dayDate > today);
  const hasOutline = !isFilled && !isDisabled && !isToday;

  function openDay() {
    if (isFilled) {
      openStamps(
        stamps.map((stamp) => stamp.id),
        faceRef
      );
    } else {
      onAddStamp(dayDate);
    }
  }

  const numberText = (
    <AppText variant="chip" color={isToday ? "primary" : "textMuted"}>
      {dayNumber}
    </AppText>
  );
  return (
    <Touchable
      aria-label={describeDay({ dayDate, today, stampCount: stamps?.length })}
      disabled={isDisabled}
      onPress={openDay}
      disabledStyle={styles.disabled}
      style={[
        styles.target,
        isNumberBelow && styles.targetWithNumber,
        { width, minHeight: Math.max(size + SLOT_GAP, MIN_TARGET_SIZE) }
      ]}
    >
      <View ref={faceRef} collapsable={false} style={[styles.face, { width: size, height: size }]}>
        {hasOutline && <View style={[styles.outline, { borderColor: colors.outline }]} />}
        {isToday && <View style={[styles.todayRing, { borderColor: colors.primary }]} />}
        {isFilled && (
          <DayThumbnail stamps={stamps} dayNumber={isNumberBelow ? null : dayNumber} size={size} />
        )}
        {!isFilled && !isNumberBelow && numberText}
      </View>
      {isNumberBelow && numberText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
  targetWithNumber: { paddingTop: 10 },
  // The missing outline marks a disabled day, so its number stays legible.
  disabled: { opacity: 0.75 },
  face: { alignItems: "center", justifyContent: "center" },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 8
  },
  todayRing: { position: "absolute", inset: -3.5, borderWidth: 2, borderRadius: 8 }
});
