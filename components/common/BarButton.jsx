import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, RADII } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/**
 * An icon above its label, in a ButtonRow. With large text it is the label alone. `color` is the
 * name of a theme color.
 */
export default function BarButton({ label, icon: Icon, color, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const labelOnlyStyle = [styles.labelOnly, isSelected && { backgroundColor: colors.sheet }];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, isLargeText ? labelOnlyStyle : styles.withIcon]}
      {...touchableProps}
    >
      {!isLargeText && (
        <Icon size={23} strokeWidth={isSelected ? 2.3 : 1.9} color={colors[color]} />
      )}
      <AppText
        variant="label"
        color={color}
        numberOfLines={label.split(" ").length}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Each button grows from the width of its label, so that the longest label fits a narrow display.
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    paddingHorizontal: 2
  },
  withIcon: { minHeight: 54, gap: 4, paddingTop: 10 },
  labelOnly: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADII.button
  },
  label: { fontSize: 11, textAlign: "center" }
});
