import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "../constants/theme";

/** Returns the width of the column that `Screen` lays its children out in. */
export function useContentWidth() {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
