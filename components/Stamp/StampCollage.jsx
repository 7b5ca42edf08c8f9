import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring
} from "react-native-reanimated";
import StampFrame from "./StampFrame";

const ENTRANCE_INTERVAL_MS = 110;
const ENTRANCE_SPRING = { duration: 700, dampingRatio: 0.8 };

function CollageStamp({ stamp, index, scale }) {
  const { photo, postmark, x, y, rotationDeg } = stamp;
  const size = stamp.size * scale;
  const progress = useSharedValue(0);

  // With Reduce Motion on, Reanimated skips both the delay and the spring.
  useEffect(() => {
    progress.set(withDelay(index * ENTRANCE_INTERVAL_MS, withSpring(1, ENTRANCE_SPRING)));
  }, [index, progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * progress.get()),
    transform: [
      { scale: 1.18 - 0.18 * progress.get() },
      { rotate: `${rotationDeg * progress.get()}deg` }
    ]
  }));
  const positionStyle = { left: x * scale - size / 2, top: y * scale - size / 2 };

  return (
    <Animated.View style={[styles.stamp, positionStyle, entranceStyle]}>
      <StampFrame size={size} postmark={postmark}>
        <Image accessibilityLabel="" source={photo} style={styles.photo} />
      </StampFrame>
    </Animated.View>
  );
}

/**
 * Decorative stamps that appear one after another. `layout` is { width, height, stamps }, and each
 * stamp is { photo, x, y, size, rotationDeg, postmark }, with its center in the layout's units.
 */
export default function StampCollage({ layout, maxWidth, maxHeight }) {
  const scale = Math.min(maxWidth / layout.width, maxHeight / layout.height);
  return (
    <View aria-hidden style={{ width: layout.width * scale, height: layout.height * scale }}>
      {layout.stamps.map((stamp, index) => (
        <CollageStamp key={index} stamp={stamp} index={index} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { position: "absolute" },
  photo: { flex: 1 }
});
