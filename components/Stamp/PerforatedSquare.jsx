import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PAPER_COLORS } from "../../constants/theme";
import { PERFORATION_PATH, SHADOW_LAYERS, STAMP_UNITS } from "../../utils/stampGeometry";

// A faint edge keeps the holes of a small stamp visible on a cream background.
const EDGE_WIDTH = 1;
const EDGE_OPACITY = 0.09;
const SHADOW_MARGIN_UNITS = 3;

/** The shape and shadow of StampPaper. Memoized, so that a recycled cell does not render it again. */
function PerforatedSquare({ size, color }) {
  // On a phone, Svg truncates a fractional size, which would shrink the paper under the photo.
  const canvasSize = Math.ceil(size + (size * SHADOW_MARGIN_UNITS) / STAMP_UNITS);
  const canvasUnits = (canvasSize * STAMP_UNITS) / size;
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={canvasSize}
      height={canvasSize}
      viewBox={`0 0 ${canvasUnits} ${canvasUnits}`}
      style={styles.square}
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
  );
}

export default memo(PerforatedSquare);

const styles = StyleSheet.create({
  square: { position: "absolute", top: 0, left: 0 }
});
