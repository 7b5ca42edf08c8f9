import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../constants/theme";

// Nearly every component reads the theme, so they share one Appearance subscription and all
// change in the same render.
const listeners = new Set();
let isDarkScheme = Appearance.getColorScheme() === "dark";

Appearance.addChangeListener(({ colorScheme }) => {
  isDarkScheme = colorScheme === "dark";
  listeners.forEach((listener) => listener());
});

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useTheme() {
  const isDark = useSyncExternalStore(subscribe, () => isDarkScheme);
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}
