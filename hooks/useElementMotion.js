import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { getGesturePose } from "../utils/canvasGesture";

// With Reduce Motion on, Reanimated skips these animations.
const SETTLE_TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };
const LIFT_TIMING = { duration: 130 };

function arePosesEqual(first, second) {
  "worklet";
  return ["x", "y", "rotationDeg", "scale"].every((field) => first[field] === second[field]);
}

/**
 * Returns the shared values `pose` and `lift` (0 to 1) at which to display `element`. It follows
 * the fingers while held, and otherwise animates to its stored pose.
 */
export function useElementMotion(element, { poses, gesture }, { canvas, isEditable }) {
  const { id, x, y, rotationDeg, scale } = element;
  const pose = useSharedValue({ x, y, rotationDeg, scale });
  const lift = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const currentGesture = gesture.get();
      const isHeld = isEditable && currentGesture.target?.id === id;
      const heldPose = isHeld ? getGesturePose(currentGesture, { canvas, isEditable }) : null;
      return { isHeld, isMoving: heldPose !== null, targetPose: heldPose ?? poses.get()[id] };
    },
    ({ isHeld, isMoving, targetPose }, previous) => {
      if (isHeld !== (previous?.isHeld ?? false)) {
        lift.set(withTiming(isHeld ? 1 : 0, LIFT_TIMING));
      }
      const previousPose = previous?.targetPose ?? pose.get();
      if (targetPose && !arePosesEqual(targetPose, previousPose)) {
        pose.set(isMoving ? targetPose : withTiming(targetPose, SETTLE_TIMING));
      }
    }
  );

  return { pose, lift };
}
