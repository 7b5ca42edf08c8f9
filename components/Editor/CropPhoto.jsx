import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { calculateCropExtent, MIN_ZOOM } from "../../utils/cropGeometry";

/** Draws `preview` so that `liveCrop`, a shared value, fills a parent square of `size`. */
export default function CropPhoto({ preview, liveCrop, size }) {
  const extent = calculateCropExtent(preview, MIN_ZOOM);
  const width = size / extent.w;
  const height = size / extent.h;
  const transformStyle = useAnimatedStyle(() => {
    const { centerX, centerY, zoom } = liveCrop.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (0.5 - centerX) * width },
        { translateY: (0.5 - centerY) * height }
      ]
    };
  });
  const frameStyle = { width, height, left: (size - width) / 2, top: (size - height) / 2 };
  return (
    <Animated.View pointerEvents="none" style={[styles.frame, frameStyle, transformStyle]}>
      <Image
        accessibilityLabel=""
        source={{ uri: preview.uri }}
        contentFit="fill"
        // The view is magnified by a transform, so it needs more pixels than its layout size.
        allowDownscaling={false}
        cachePolicy="none"
        style={styles.photo}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
  photo: { flex: 1 }
});
