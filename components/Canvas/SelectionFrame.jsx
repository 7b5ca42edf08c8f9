import PencilIcon from "lucide-react-native/icons/pencil";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import XIcon from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { PAPER_COLORS } from "../../constants/theme";
import { useElementMotion } from "../../hooks/motion/useElementMotion";
import {
  calculateFrameSize,
  getCenterPoint,
  HANDLE_CORNERS
} from "../../utils/canvas/canvasHitTesting";
import SelectionHandle from "./SelectionHandle";

/** The outline and the handles of the selected element, drawn over the whole canvas. */
export default function SelectionFrame({ element, size, viewport, motion, onAction }) {
  const { gesture } = motion;
  const { pose, entrance } = useElementMotion(element, motion, viewport);
  const isElementHeld = useDerivedValue(
    () => gesture.get().target !== null && gesture.get().hasMoved
  );
  const isRotateHandleHidden = useDerivedValue(
    () => isElementHeld.get() && !gesture.get().isUsingHandle
  );

  const outlineStyle = useAnimatedStyle(() => {
    // Skips the layout pass that a change of size would cause on every frame of a gesture.
    if (isElementHeld.get()) {
      return { opacity: 0 };
    }
    const frame = calculateFrameSize(pose.get(), size, viewport);
    const center = getCenterPoint(pose.get(), viewport);
    return {
      ...frame,
      opacity: 1,
      transform: [
        { translateX: center.x - frame.width / 2 },
        { translateY: center.y - frame.height / 2 },
        { rotate: `${pose.get().rotationDeg}deg` }
      ]
    };
  });

  const entranceStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));

  const handleProps = { pose, size, viewport, isHidden: isElementHeld };
  return (
    <Animated.View pointerEvents="box-none" style={[styles.overlay, entranceStyle]}>
      <Animated.View pointerEvents="none" style={[styles.outline, outlineStyle]} />
      <SelectionHandle
        {...handleProps}
        corner={HANDLE_CORNERS.rotate}
        icon={RotateCwIcon}
        isHidden={isRotateHandleHidden}
        testID="rotate-handle"
      />
      <SelectionHandle
        {...handleProps}
        corner={HANDLE_CORNERS.remove}
        icon={XIcon}
        label="Remove"
        onPress={() => onAction("remove")}
      />
      {element.kind === "text" && (
        <SelectionHandle
          {...handleProps}
          corner={HANDLE_CORNERS.edit}
          icon={PencilIcon}
          label="Edit caption"
          onPress={() => onAction("editText")}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
  outline: {
    position: "absolute",
    top: 0,
    left: 0,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: PAPER_COLORS.postmark
  }
});
