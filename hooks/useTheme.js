import { useColorScheme } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../constants/theme";

export function useTheme() {
  const isDark = useColorScheme() === "dark";
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}
