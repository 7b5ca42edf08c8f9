import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playDragStartHaptic } from "../../services/haptics";
import {
  addTouch,
  getGesturePose,
  IDLE_GESTURE,
  moveTouches,
  removeTouch
} from "../../utils/canvas/canvasGesture";
import { useQueryPause } from "./useQueryPause";

function mapPosesById(elements) {
  return Object.fromEntries(
    elements.map(({ id, x, y, rotationDeg, scale }) => [id, { x, y, rotationDeg, scale }])
  );
}

/**
 * Tracks the touches on a canvas on the UI thread. Live queries are paused from the first touch
 * until `onGestureEnd(gesture, pose)` resolves, so nothing renders meanwhile. If it resolves to
 * false, the element returns to its stored pose.
 *
 * Returns the gesture for a GestureDetector, and the `motion` that `useElementMotion` displays.
 */
export function useCanvasGesture(elements, scene, onGestureEnd) {
  const { pauseQueries, resumeQueriesAfter } = useQueryPause();
  const poses = useSharedValue(mapPosesById(elements));
  const gesture = useSharedValue(IDLE_GESTURE);

  useEffect(() => poses.set(mapPosesById(elements)), [poses, elements]);

  function finishGesture(finalGesture, pose) {
    resumeQueriesAfter(async () => {
      if ((await onGestureEnd(finalGesture, pose)) === false) {
        poses.set(mapPosesById(elements));
      }
    });
  }

  // One recognizer on the whole canvas: Android delivers no touch outside a parent's bounds, and
  // ends its rotation and pinch recognizers for good when the second finger lifts.
  const recognizer = Gesture.Pan()
    .withTestId("canvas")
    .minDistance(0)
    .onTouchesDown(({ changedTouches }) => {
      "worklet";
      if (gesture.get().pointers.length === 0) {
        scheduleOnRN(pauseQueries);
      }
      for (const touch of changedTouches) {
        gesture.set(addTouch(gesture.get(), touch, scene, poses.get()));
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      "worklet";
      const previousGesture = gesture.get();
      const nextGesture = moveTouches(previousGesture, changedTouches, scene);
      gesture.set(nextGesture);
      if (!previousGesture.hasMoved && getGesturePose(nextGesture, scene)) {
        scheduleOnRN(playDragStartHaptic);
      }
    })
    .onTouchesUp(({ changedTouches }) => {
      "worklet";
      for (const touch of changedTouches) {
        gesture.set(removeTouch(gesture.get(), touch));
      }
    })
    // Runs after a tap and after a cancellation too, which keeps the pose reached so far.
    .onFinalize(() => {
      "worklet";
      const finalGesture = gesture.get();
      const pose = getGesturePose(finalGesture, scene);
      if (pose) {
        poses.set({ ...poses.get(), [finalGesture.target.id]: pose });
      }
      gesture.set(IDLE_GESTURE);
      scheduleOnRN(finishGesture, finalGesture, pose);
    });

  return { recognizer, motion: { poses, gesture } };
}
