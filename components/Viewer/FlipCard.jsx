import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { describeStamp, formatAlbumLabel, formatStampNumber } from "../../utils/stampLabels";
import StampFace from "../Stamp/StampFace";
import StampBack from "./StampBack";

/** Both sides of a stamp, animated by the `motion` of `useFlipMotion`. */
export default function FlipCard({ stamp, size, motion }) {
  const { isShowingBack } = motion;
  const details = [formatStampNumber(stamp), formatAlbumLabel(stamp)];
  const label = isShowingBack
    ? [`Back of ${describeStamp(stamp)}`, ...details].filter(Boolean).join(", ")
    : `Front of ${describeStamp(stamp)}`;
  return (
    <Animated.View style={motion.cardStyle}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint="Turns the stamp over"
        onPress={motion.turnCard}
        style={{ width: size, height: size }}
      >
        <Animated.View aria-hidden={isShowingBack} style={[styles.side, motion.frontStyle]}>
          <StampFace stamp={stamp} size={size} />
        </Animated.View>
        <Animated.View aria-hidden={!isShowingBack} style={[styles.side, motion.backStyle]}>
          <StampBack stamp={stamp} size={size} />
        </Animated.View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  side: { position: "absolute", inset: 0, pointerEvents: "none" }
});
