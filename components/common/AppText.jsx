import { Text } from "react-native";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** `variant` is a key of TEXT_VARIANTS and `color` is the name of a theme color. */
export default function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = TEXT_VARIANTS[variant];
  // iOS shrinks the font but not a fixed line height. If pixel rounding leaves the box slightly
  // shorter than that, no size fits and the text drops to 4 points.
  const variantStyle = textProps.adjustsFontSizeToFit ? fontStyle : { ...fontStyle, lineHeight };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
