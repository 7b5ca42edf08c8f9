import { Text } from "react-native";
import { TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** `variant` is a key of TEXT_VARIANTS and `color` is the name of a theme color. */
export default function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
