import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PAPER_COLORS } from "../../constants/theme";
import { PERFORATION_PATH, SHADOW_LAYERS, STAMP_UNITS } from "../../utils/stampGeometry";

// A faint edge keeps the holes of a small stamp visible on a cream background.
const EDGE_WIDTH = 1;
const EDGE_OPACITY = 0.09;
const CANVAS_UNITS = STAMP_UNITS + 3;

/** A perforated square of paper with its shadow. `children` are drawn on it. */
export default function StampPaper({ size, color = PAPER_COLORS.stamp, children, style }) {
  const canvasSize = (size * CANVAS_UNITS) / STAMP_UNITS;
  return (
    <View style={[{ width: size, height: size }, style]}>
      <Svg
        aria-hidden
        pointerEvents="none"
        width={canvasSize}
        height={canvasSize}
        viewBox={`0 0 ${CANVAS_UNITS} ${CANVAS_UNITS}`}
        style={styles.paper}
      >
        {SHADOW_LAYERS.map((layer) => (
          <Path key={layer.transform} d={PERFORATION_PATH} fill={PAPER_COLORS.shadow} {...layer} />
        ))}
        <Path
          d={PERFORATION_PATH}
          fill={color}
          stroke={PAPER_COLORS.shadow}
          strokeOpacity={EDGE_OPACITY}
          strokeWidth={(EDGE_WIDTH * STAMP_UNITS) / size}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { position: "absolute", top: 0, left: 0 }
});
