import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useFontScale";

/** A row of BarButton, which wraps with large text. */
export default function ButtonRow({ style, ...viewProps }) {
  const isLargeText = useIsLargeText();
  return <View style={[styles.row, isLargeText && styles.wrapped, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapped: { flexWrap: "wrap", columnGap: 6, paddingTop: 6 }
});
