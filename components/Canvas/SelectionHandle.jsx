import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MIN_TARGET_SIZE, PAPER_COLORS, SHADOWS } from "../../constants/theme";
import { calculateHandlePoint } from "../../utils/canvas/canvasHitTesting";
import Touchable from "../common/Touchable";

/** A round handle on the selection frame. Without `onPress`, its touches go to the canvas. */
export default function SelectionHandle({
  corner,
  pose,
  size,
  viewport,
  isHidden,
  icon: Icon,
  label,
  onPress,
  testID
}) {
  const positionStyle = useAnimatedStyle(() => {
    // A hidden handle leaves the canvas, because a transparent one would intercept a second finger.
    const { x, y } = isHidden.get()
      ? { x: -MIN_TARGET_SIZE, y: -MIN_TARGET_SIZE }
      : calculateHandlePoint(corner, pose.get(), size, viewport);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const disc = (
    <View style={styles.disc}>
      <Icon size={16} strokeWidth={2.4} color={PAPER_COLORS.stamp} />
    </View>
  );
  return (
    <Animated.View
      testID={testID}
      pointerEvents={onPress ? "auto" : "none"}
      style={[styles.target, styles.handle, positionStyle]}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.target}>
          {disc}
        </Touchable>
      ) : (
        disc
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", top: -MIN_TARGET_SIZE / 2, left: -MIN_TARGET_SIZE / 2 },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    // On Android this creates a background, without which the canvas gesture takes the touch.
    borderRadius: MIN_TARGET_SIZE / 2
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    backgroundColor: PAPER_COLORS.postmark,
    boxShadow: SHADOWS.card
  }
});
