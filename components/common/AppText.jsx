import { StyleSheet, Text } from "react-native";
import { MAX_FONT_SCALES, TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** `variant` is a key of TEXT_VARIANTS and `color` is the name of a theme color. */
export default function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const { colors } = useTheme();
  const fittingStyle = textProps.adjustsFontSizeToFit && styles.fitted;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALES.default}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, fittingStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS shrinks the font but not a fixed line height. If pixel rounding leaves the box slightly
  // shorter than that, no size fits and the text drops to 4 points.
  fitted: { lineHeight: null }
});
