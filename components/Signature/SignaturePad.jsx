import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { MAX_SIGNATURE_POINTS } from "../../constants/limits";
import { RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { clampNumber } from "../../utils/numbers";
import {
  buildSignaturePath,
  buildStrokeSegment,
  buildStrokeStart,
  SIGNATURE_PAD_STROKE_UNITS,
  SIGNATURE_PAD_UNITS
} from "../../utils/signaturePath";
import { countPoints } from "../../utils/signatureStrokes";

const AnimatedPath = Animated.createAnimatedComponent(Path);
// As a fraction of the pad. Closer points add only touch jitter.
const MIN_POINT_DISTANCE = 0.005;
const BASELINE = { x1: 100, x2: 900, y1: 770, y2: 770, strokeWidth: 3, strokeDasharray: "10 10" };

function convertEventToPoint({ x, y }, padSize) {
  "worklet";
  return {
    x: clampNumber(x / padSize, 0, 1),
    y: clampNumber(y / padSize, 0, 1),
    t: Date.now()
  };
}

/**
 * A square drawing surface. The stroke in progress is drawn on the UI thread, and React renders
 * only when it ends and `onStroke(points)` is called.
 */
export default function SignaturePad({ size, strokes, onStroke }) {
  const { colors } = useTheme();
  const activePoints = useSharedValue([]);
  const activePath = useSharedValue("");
  const activePathProps = useAnimatedProps(() => ({ d: activePath.get() }));
  const remainingPointCount = MAX_SIGNATURE_POINTS - countPoints(strokes);
  const isEmpty = strokes.length === 0;

  // The last stroke stays in `activePath`, so that it does not blink while React catches up.
  useEffect(() => {
    if (isEmpty) {
      activePath.set("");
    }
  }, [activePath, isEmpty]);

  const drawingGesture = Gesture.Pan()
    .withTestId("signature-pad")
    .enabled(remainingPointCount > 0)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const point = convertEventToPoint(event, size);
      activePoints.set([point]);
      activePath.set(buildStrokeStart(point));
    })
    .onUpdate((event) => {
      const point = convertEventToPoint(event, size);
      const points = activePoints.get();
      const previousPoint = points[points.length - 1];
      const distance = Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
      if (distance >= MIN_POINT_DISTANCE && points.length < remainingPointCount) {
        activePoints.set([...points, point]);
        activePath.set(activePath.get() + buildStrokeSegment(previousPoint, point));
      }
    })
    // Unlike onEnd, this also runs for a touch that never moved, which is a dot.
    .onFinalize(() => scheduleOnRN(onStroke, activePoints.get()));

  const inkProps = {
    fill: "none",
    stroke: colors.text,
    strokeWidth: SIGNATURE_PAD_STROKE_UNITS,
    strokeLinecap: "round",
    strokeLinejoin: "round"
  };
  return (
    <GestureDetector gesture={drawingGesture}>
      <View
        accessible
        role="img"
        aria-label={isEmpty ? "Drawing pad, empty" : "Drawing pad, with your mark"}
        style={[styles.pad, { width: size, height: size, backgroundColor: colors.surface }]}
      >
        <Svg
          pointerEvents="none"
          width={size}
          height={size}
          viewBox={`0 0 ${SIGNATURE_PAD_UNITS} ${SIGNATURE_PAD_UNITS}`}
        >
          <Line {...BASELINE} stroke={colors.outline} />
          <Path d={buildSignaturePath(strokes)} {...inkProps} />
          <AnimatedPath animatedProps={activePathProps} {...inkProps} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: "center", borderRadius: RADII.card, boxShadow: SHADOWS.card }
});
