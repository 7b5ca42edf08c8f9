import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTERS, MIN_TARGET_SIZE, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

// Clears the header, so that neither it nor the keyboard and bottom toolbars are in the way.
const TOP_OFFSET = 60;

export default function Toast({ message, action, onDismiss }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut.duration(150)}
      pointerEvents="box-none"
      style={[styles.container, { top: insets.top + TOP_OFFSET }]}
    >
      <View
        role="alert"
        pointerEvents={action ? "auto" : "none"}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <AppText variant="detail" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="bodyStrong" color="header">
              {action.label}
            </AppText>
          </Touchable>
        )}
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
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 18,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.floating
  },
  message: { flexShrink: 1, maxWidth: 420, paddingVertical: 14 },
  action: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: "center" }
});
