import { useWindowDimensions } from "react-native";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "../constants/theme";

/** Returns the factor by which the system's text size setting enlarges `AppText`. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText() {
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}
