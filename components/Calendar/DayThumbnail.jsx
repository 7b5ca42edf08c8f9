import { StyleSheet, View } from "react-native";
import { FONTS, PAPER_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import StampFace from "../Stamp/StampFace";

/** A day's first stamp with `dayNumber`, if given, and a count badge when the day has more. */
export default function DayThumbnail({ stamps, dayNumber, size }) {
  const { colors } = useTheme();
  return (
    <>
      <StampFace stamp={stamps[0]} size={size} hasPostmark={false} />
      {dayNumber && (
        <View style={styles.dayTab}>
          <AppText style={[styles.number, styles.dayNumber]}>{dayNumber}</AppText>
        </View>
      )}
      {stamps.length > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText color="onPrimary" style={styles.number}>
            {stamps.length}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dayTab: {
    position: "absolute",
    top: 2,
    left: 2,
    paddingLeft: 2,
    paddingRight: 3,
    borderBottomRightRadius: 5,
    backgroundColor: PAPER_COLORS.stamp
  },
  number: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 13 },
  dayNumber: { color: PAPER_COLORS.ink },
  badge: {
    position: "absolute",
    right: -3,
    bottom: -3,
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: 13
  }
});
