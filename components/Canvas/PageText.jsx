import { StyleSheet, Text, View } from "react-native";
import { FONTS, PAPER_COLORS } from "../../constants/theme";
import { PAGE_TEXT_RATIOS } from "../../utils/canvas/canvasGeometry";

// Text is laid out as on a canvas of this width and then scaled, so its line breaks never change.
const LAYOUT_CANVAS_WIDTH = 500;

/** A caption, centered in its parent. `onMeasure` gets its size as fractions of `canvasWidth`. */
export default function PageText({ text, canvasWidth, onMeasure }) {
  function reportSize({ nativeEvent: { layout } }) {
    onMeasure({
      width: layout.width / LAYOUT_CANVAS_WIDTH,
      height: layout.height / LAYOUT_CANVAS_WIDTH
    });
  }

  return (
    <View style={[styles.column, { transform: [{ scale: canvasWidth / LAYOUT_CANVAS_WIDTH }] }]}>
      <Text
        allowFontScaling={false}
        selectable={false}
        textBreakStrategy="simple"
        onLayout={onMeasure && reportSize}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    width: PAGE_TEXT_RATIOS.maxWidth * LAYOUT_CANVAS_WIDTH,
    alignItems: "center"
  },
  text: {
    maxWidth: "100%",
    fontFamily: FONTS.serif,
    fontSize: PAGE_TEXT_RATIOS.fontSize * LAYOUT_CANVAS_WIDTH,
    lineHeight: PAGE_TEXT_RATIOS.lineHeight * LAYOUT_CANVAS_WIDTH,
    color: PAPER_COLORS.postmark,
    textAlign: "center"
  }
});
