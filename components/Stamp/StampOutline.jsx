import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { PERFORATION_PATH, STAMP_UNITS } from "../../utils/stampGeometry";

const STROKE_WIDTH = 1.5;

/** The outline of a stamp that does not exist yet, with `children` centered in it. */
export default function StampOutline({ size, children, style }) {
  const { colors } = useTheme();
  const strokeUnits = (STROKE_WIDTH * STAMP_UNITS) / size;
  const canvasUnits = STAMP_UNITS + 2 * strokeUnits;
  return (
    <View style={[{ width: size, height: size }, style]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-strokeUnits} ${-strokeUnits} ${canvasUnits} ${canvasUnits}`}
      >
        <Path
          d={PERFORATION_PATH}
          fill={colors.slot}
          stroke={colors.accent}
          strokeWidth={strokeUnits}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" }
});
