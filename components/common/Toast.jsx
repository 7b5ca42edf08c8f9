import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTERS, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";

// Clears the header, so that neither it nor the keyboard and bottom toolbars are in the way.
const TOP_OFFSET = 60;

export default function Toast({ message }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut.duration(150)}
      pointerEvents="none"
      style={[styles.container, { top: insets.top + TOP_OFFSET }]}
    >
      <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
        <AppText variant="detail" color="background" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: GUTTERS.card,
    right: GUTTERS.card,
    alignItems: "center"
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    paddingHorizontal: 18,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.floating
  },
  message: { flexShrink: 1, maxWidth: 420, paddingVertical: 14 }
});
