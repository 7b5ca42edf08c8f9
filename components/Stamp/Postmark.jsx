import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { FONTS, PAPER_COLORS } from "../../constants/theme";
import {
  buildPostmarkLabels,
  POSTMARK_GEOMETRY,
  POSTMARK_UNITS
} from "../../utils/postmarkGeometry";
import PostmarkArcText from "./PostmarkArcText";

const { outerRing, innerRing, dot, day, month, year } = POSTMARK_GEOMETRY;
const INK = PAPER_COLORS.postmark;

// React skips an element that is identical to the previous one, as in a recycled cell.
const RINGS = (
  <>
    <Circle
      r={outerRing.radius}
      fill={PAPER_COLORS.stamp}
      fillOpacity={POSTMARK_GEOMETRY.paperOpacity}
      stroke={INK}
      strokeWidth={outerRing.strokeWidth}
    />
    <Circle r={innerRing.radius} fill="none" stroke={INK} strokeWidth={innerRing.strokeWidth} />
    <Circle cx={-dot.offset} r={dot.radius} />
    <Circle cx={dot.offset} r={dot.radius} />
  </>
);

/** Occupies a square of `size`; the cancellation waves extend outside it to the left. */
export default function Postmark({ dayDate, city, size, hasWaves = false, style }) {
  const labels = buildPostmarkLabels(dayDate, city);
  const waveUnits = hasWaves ? POSTMARK_GEOMETRY.waveWidth : 0;
  const waveWidth = (waveUnits * size) / POSTMARK_UNITS;
  const origin = -POSTMARK_UNITS / 2;
  return (
    <View aria-hidden pointerEvents="none" style={[{ width: size, height: size }, style]}>
      <Svg
        width={size + waveWidth}
        height={size}
        viewBox={`${origin - waveUnits} ${origin} ${POSTMARK_UNITS + waveUnits} ${POSTMARK_UNITS}`}
        style={{ marginLeft: -waveWidth }}
      >
        <G transform={`rotate(${POSTMARK_GEOMETRY.rotationDeg})`} fill={INK}>
          {hasWaves && (
            <Path
              d={POSTMARK_GEOMETRY.wavePath}
              fill="none"
              stroke={INK}
              strokeWidth={POSTMARK_GEOMETRY.waveStrokeWidth}
              strokeLinecap="round"
            />
          )}
          {RINGS}
          <Text {...day} fontFamily={FONTS.serif} textAnchor="middle">
            {labels.day}
          </Text>
          <Text {...month} fontFamily={FONTS.bold} textAnchor="middle">
            {labels.month}
          </Text>
          <PostmarkArcText arcPath={POSTMARK_GEOMETRY.lowerArcPath} text={labels.year} {...year} />
          {labels.city && (
            <PostmarkArcText arcPath={POSTMARK_GEOMETRY.upperArcPath} {...labels.city} />
          )}
        </G>
      </Svg>
    </View>
  );
}
