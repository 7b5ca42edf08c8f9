import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

// Up to five labels share one row. On iOS a long press shows the label at the full text size.
const MAX_FONT_SCALE = 1.25;

/** An icon above its label, in the tab bar or a toolbar. `color` is the name of a theme color. */
export default function BarButton({
  label,
  icon: Icon,
  color,
  iconStrokeWidth,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon size={23} strokeWidth={iconStrokeWidth} color={colors[color]} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={label.split(" ").length}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
    gap: 4,
    paddingHorizontal: 2
  },
  label: { fontSize: 11, textAlign: "center" }
});
