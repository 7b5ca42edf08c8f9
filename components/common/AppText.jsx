import { Text } from "react-native";
import { MAX_FONT_SCALES, TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** `variant` is a key of TEXT_VARIANTS and `color` is the name of a theme color. */
export default function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALES.default}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
