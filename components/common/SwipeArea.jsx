import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DRIFT = 16;
const MIN_SWIPE_DISTANCE = 48;

/** Calls `onSwipe(1)` after a swipe to the left and `onSwipe(-1)` after one to the right. */
export default function SwipeArea({ onSwipe, children, ...viewProps }) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} {...viewProps}>
        {children}
      </View>
    </GestureDetector>
  );
}
