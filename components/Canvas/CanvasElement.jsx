import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { SHADOWS } from "../../constants/theme";
import { useElementMotion } from "../../hooks/motion/useElementMotion";
import {
  describeElement,
  describePose,
  listElementActions
} from "../../utils/canvas/canvasAccessibility";
import { buildPoseTransform } from "../../utils/canvas/canvasGeometry";
import ElementContent from "./ElementContent";
import { buildElementBoxStyle } from "./elementStyles";

const LIFT_SCALE_INCREASE = 0.04;
const ENTRANCE_SCALE_INCREASE = 0.12;

/** One movable element. It takes no touches itself: the canvas finds it by its geometry. */
export default function CanvasElement({
  element,
  size,
  viewport,
  motion,
  signatureStrokes,
  onTextMeasure,
  onAction
}) {
  const { canvas, width, height } = viewport;
  const { pose, lift, entrance } = useElementMotion(element, motion, viewport);

  const poseStyle = useAnimatedStyle(() => {
    const scale =
      1 + lift.get() * LIFT_SCALE_INCREASE + (1 - entrance.get()) * ENTRANCE_SCALE_INCREASE;
    return {
      opacity: entrance.get(),
      transform: [...buildPoseTransform(pose.get(), width, height), { scale }]
    };
  });
  const shadowStyle = useAnimatedStyle(() => ({ opacity: lift.get() }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={describeElement(element)}
      accessibilityHint={describePose(element)}
      accessibilityActions={listElementActions(element.kind, canvas)}
      onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName)}
      style={[buildElementBoxStyle(size, width), poseStyle]}
    >
      {element.kind === "stamp" && <Animated.View style={[styles.liftShadow, shadowStyle]} />}
      <ElementContent
        element={element}
        widthRatio={size.width}
        canvasWidth={width}
        signatureStrokes={signatureStrokes}
        onTextMeasure={onTextMeasure}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Inset past the perforations, which would show the unshaded area inside the box.
  liftShadow: { position: "absolute", inset: "3%", boxShadow: SHADOWS.lifted }
});
