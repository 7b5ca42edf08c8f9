import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../constants/theme";
import { createStore } from "../utils/store";

// Nearly every component reads the theme, so they share one Appearance subscription and all
// change in the same render.
const colorSchemeStore = createStore(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => colorSchemeStore.setState(colorScheme));

export function useTheme() {
  const isDark =
    useSyncExternalStore(colorSchemeStore.subscribe, colorSchemeStore.getState) === "dark";
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}
