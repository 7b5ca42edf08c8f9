import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useFontScale";

const MAX_LARGE_BUTTONS_PER_LINE = 3;

/** A row of BarButton. With large text, more than three buttons take two lines. */
export default function ButtonRow({ children, ...viewProps }) {
  const isLargeText = useIsLargeText();
  const buttons = Children.toArray(children);
  const hasTwoLines = isLargeText && buttons.length > MAX_LARGE_BUTTONS_PER_LINE;
  const firstLineLength = hasTwoLines ? Math.ceil(buttons.length / 2) : buttons.length;
  return (
    <View {...viewProps}>
      <View style={[styles.line, isLargeText && styles.largeLine]}>
        {buttons.slice(0, firstLineLength)}
      </View>
      {hasTwoLines && <View style={styles.line}>{buttons.slice(firstLineLength)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  largeLine: { marginTop: 6 }
});
