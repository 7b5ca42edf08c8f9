import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panCrop, zoomCrop } from "../../utils/cropGeometry";
import CropPhoto from "./CropPhoto";

// Steps are in fractions of the crop's side.
const MOVE_ACTIONS = [
  { name: "moveLeft", label: "Move photo left", step: [-0.1, 0] },
  { name: "moveRight", label: "Move photo right", step: [0.1, 0] },
  { name: "moveUp", label: "Move photo up", step: [0, -0.1] },
  { name: "moveDown", label: "Move photo down", step: [0, 0.1] }
];

/** A square of `size` in which the photo pans and pinches. Calls `onChange(crop)` on release. */
export default function CropArea({ preview, crop, size, onChange }) {
  const liveCrop = useSharedValue(crop);
  useEffect(() => {
    liveCrop.set(crop);
  }, [liveCrop, crop]);

  const pan = Gesture.Pan()
    // Activate before the surrounding scroll view does.
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCrop.set(panCrop(liveCrop.get(), preview, changeX / size, changeY / size));
    })
    .onEnd(() => {
      scheduleOnRN(onChange, liveCrop.get());
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCrop.set(
        zoomCrop(liveCrop.get(), preview, scaleChange, focalX / size - 0.5, focalY / size - 0.5)
      );
    })
    .onEnd(() => {
      scheduleOnRN(onChange, liveCrop.get());
    });

  function movePhoto({ nativeEvent }) {
    const { step } = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    onChange(panCrop(crop, preview, ...step));
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label="Photo crop"
        accessibilityHint="Drag to move the photo, and pinch to zoom."
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={movePhoto}
        style={styles.area}
      >
        <CropPhoto preview={preview} liveCrop={liveCrop} size={size} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: "hidden" }
});
