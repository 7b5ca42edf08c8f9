import { useWindowDimensions } from "react-native";
import { useContentWidth } from "../useContentWidth";

/** Returns the side of the stamp in the editor, which leaves room for the form below it. */
export function useEditorStampSize() {
  const { height } = useWindowDimensions();
  return Math.round(Math.min(useContentWidth() * 0.75, height * 0.36));
}
