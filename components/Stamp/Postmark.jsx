import { useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, G, Path, Text, TextPath } from "react-native-svg";
import { FONTS, PAPER_COLORS } from "../../constants/theme";
import {
  buildPostmarkLabels,
  POSTMARK_GEOMETRY,
  POSTMARK_UNITS
} from "../../utils/postmarkGeometry";

const { outerRing, innerRing, dot, day, month, year } = POSTMARK_GEOMETRY;
const INK = PAPER_COLORS.postmark;

/** Occupies a square of `size`; the cancellation waves extend outside it to the left. */
export default function Postmark({ dayDate, city, size, hasWaves = false, style }) {
  const id = useId();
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
        <Defs>
          <Path id={`${id}upper`} d={POSTMARK_GEOMETRY.upperArcPath} />
          <Path id={`${id}lower`} d={POSTMARK_GEOMETRY.lowerArcPath} />
        </Defs>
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
          <Circle
            r={outerRing.radius}
            fill={PAPER_COLORS.stamp}
            fillOpacity={POSTMARK_GEOMETRY.paperOpacity}
            stroke={INK}
            strokeWidth={outerRing.strokeWidth}
          />
          <Circle
            r={innerRing.radius}
            fill="none"
            stroke={INK}
            strokeWidth={innerRing.strokeWidth}
          />
          <Circle cx={-dot.offset} r={dot.radius} />
          <Circle cx={dot.offset} r={dot.radius} />
          <Text {...day} fontFamily={FONTS.serif} textAnchor="middle">
            {labels.day}
          </Text>
          <Text {...month} fontFamily={FONTS.bold} textAnchor="middle">
            {labels.month}
          </Text>
          <Text {...year} fontFamily={FONTS.bold} textAnchor="middle">
            <TextPath href={`#${id}lower`} startOffset="50%">
              {labels.year}
            </TextPath>
          </Text>
          {labels.city && (
            <Text
              fontSize={labels.city.fontSize}
              letterSpacing={labels.city.letterSpacing}
              fontFamily={FONTS.bold}
              textAnchor="middle"
            >
              <TextPath href={`#${id}upper`} startOffset="50%">
                {labels.city.text}
              </TextPath>
            </Text>
          )}
        </G>
      </Svg>
    </View>
  );
}
