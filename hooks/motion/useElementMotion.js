import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { getGesturePose } from "../../utils/canvas/canvasGesture";

// With Reduce Motion on, Reanimated skips these animations.
const SETTLE_TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };
const ENTRANCE_TIMING = { duration: 200 };
const LIFT_TIMING = { duration: 130 };

function arePosesEqual(first, second) {
  "worklet";
  return ["x", "y", "rotationDeg", "scale"].every((field) => first[field] === second[field]);
}

/**
 * Returns the shared values that display `element`. `pose` follows the fingers while it is held,
 * and otherwise animates to the stored pose. `lift` and `entrance` go from 0 to 1.
 */
export function useElementMotion(element, { poses, gesture }, { canvas, isEditable }) {
  const { id, x, y, rotationDeg, scale } = element;
  const pose = useSharedValue({ x, y, rotationDeg, scale });
  const lift = useSharedValue(0);
  const entrance = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const currentGesture = gesture.get();
      const isHeld = isEditable && currentGesture.target?.id === id;
      const heldPose = isHeld ? getGesturePose(currentGesture, { canvas, isEditable }) : null;
      return { isHeld, isMoving: heldPose !== null, targetPose: heldPose ?? poses.get()[id] };
    },
    ({ isHeld, isMoving, targetPose }, previous) => {
      if (!targetPose) {
        return;
      }
      // The first pose is not animated: `element` is stale until the last gesture's write is read.
      if (!previous?.targetPose) {
        pose.set(targetPose);
        entrance.set(withTiming(1, ENTRANCE_TIMING));
      } else if (!arePosesEqual(targetPose, previous.targetPose)) {
        pose.set(isMoving ? targetPose : withTiming(targetPose, SETTLE_TIMING));
      }
      if (isHeld !== (previous?.isHeld ?? false)) {
        lift.set(withTiming(isHeld ? 1 : 0, LIFT_TIMING));
      }
    }
  );

  return { pose, lift, entrance };
}
