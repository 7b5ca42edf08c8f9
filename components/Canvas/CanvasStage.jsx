import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** Fills the free space, and calls `renderCanvas(width)` with the largest width that fits in it. */
export default function CanvasStage({ canvas, renderCanvas, style }) {
  const [layout, setLayout] = useState(null);
  const width = layout && Math.floor(Math.min(layout.width, layout.height * canvas.aspectRatio));
  return (
    <View
      testID="canvas-stage"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.stage, style]}
    >
      {width > 0 && <View style={styles.canvas}>{renderCanvas(width)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  canvas: { position: "absolute" }
});
