import { useWindowDimensions } from "react-native";
import { useContentWidth } from "../useContentWidth";

const MIN_REGULAR_HEIGHT = 600;

/** Returns the side of the stamp in the editor, which leaves room for the form below it. */
export function useEditorStampSize() {
  const { height } = useWindowDimensions();
  const heightRatio = height < MIN_REGULAR_HEIGHT ? 0.32 : 0.36;
  return Math.round(Math.min(useContentWidth() * 0.75, height * heightRatio));
}
