import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A pill. With `isSelected` it is one choice of several; with `icon` it is an outlined button. */
export default function Chip({ label, accessibilityLabel, icon: Icon, isSelected, onPress }) {
  const { colors } = useTheme();
  const foreground = isSelected ? "onPrimary" : "textMuted";
  const surfaceStyle = Icon
    ? { borderWidth: 1, borderColor: colors.border }
    : { backgroundColor: isSelected ? colors.primary : colors.chip };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, surfaceStyle]}>
        {Icon && <Icon size={15} color={colors[foreground]} />}
        <AppText variant="chip" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADII.chip
  },
  label: { flexShrink: 1 }
});
