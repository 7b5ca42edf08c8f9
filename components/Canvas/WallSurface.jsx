import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PAPER_COLORS } from "../../constants/theme";
import { WALL_CANVAS } from "../../utils/canvas/canvasGeometry";

const CORNER_RADIUS_RATIO = 0.08;
const COLUMN_COUNT = 15;
const ROW_COUNT = Math.round(COLUMN_COUNT / WALL_CANVAS.aspectRatio);
// Each dot is the round cap of a very short line.
const DOTS_PATH = Array.from(
  { length: COLUMN_COUNT * ROW_COUNT },
  (_, index) => `M${(index % COLUMN_COUNT) + 0.5} ${Math.floor(index / COLUMN_COUNT) + 0.5}h0.01`
).join("");

/** The dotted board of a wall, which clips `children`. */
export default function WallSurface({
  width,
  height = width / WALL_CANVAS.aspectRatio,
  style,
  children
}) {
  return (
    <View
      style={[styles.board, { width, height, borderRadius: width * CORNER_RADIUS_RATIO }, style]}
    >
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`0 0 ${COLUMN_COUNT} ${(COLUMN_COUNT * height) / width}`}
      >
        <Path
          d={DOTS_PATH}
          stroke={PAPER_COLORS.inkMuted}
          strokeOpacity={0.2}
          strokeWidth={0.1}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { overflow: "hidden", backgroundColor: PAPER_COLORS.wall }
});
