import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PAPER_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const THUMB_TRAVEL = 20;

/** Displays the state of a switch. The row around it is the control. */
export default function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
    [isOn]
  );
  const thumbColor = isOn ? colors.onPrimary : PAPER_COLORS.stamp;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: 14 },
  thumb: { width: 24, height: 24, borderRadius: 12 }
});
