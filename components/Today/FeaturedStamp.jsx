import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useStampDownMotion } from "../../hooks/motion/useStampDownMotion";
import { POSTMARK_CENTER_RATIO } from "../../utils/stampGeometry";
import { describeStamp } from "../../utils/stampLabels";
import Touchable from "../common/Touchable";
import StampFace from "../Stamp/StampFace";
import StampPostmark from "../Stamp/StampPostmark";

/** Today's large stamp. It drops onto the sheet if `isNew`. Calls `onPress(faceRef)`. */
export default function FeaturedStamp({ stamp, size, isNew, onPress }) {
  const faceRef = useRef(null);
  const { stampStyle, postmarkStyle } = useStampDownMotion(isNew);
  const postmarkCenter = Math.round(size * POSTMARK_CENTER_RATIO);
  return (
    <Touchable aria-label={describeStamp(stamp)} onPress={() => onPress(faceRef)}>
      <View ref={faceRef} collapsable={false}>
        <Animated.View style={stampStyle}>
          <StampFace stamp={stamp} size={size} hasPostmark={false} />
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { transformOrigin: `${postmarkCenter}px ${postmarkCenter}px` },
              postmarkStyle
            ]}
          >
            <StampPostmark dayDate={stamp.dayDate} city={stamp.postmarkCity} stampSize={size} />
          </Animated.View>
        </Animated.View>
      </View>
    </Touchable>
  );
}
