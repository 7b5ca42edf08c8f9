import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn, ReduceMotion } from "react-native-reanimated";
import { useTheme } from "../../hooks/useTheme";

// Local queries usually finish within this delay, so the spinner does not flash.
const APPEARANCE_DELAY_MS = 300;
// Under Reduce Motion, Reanimated would otherwise skip the delay with the fade.
const DELAYED_FADE = FadeIn.delay(APPEARANCE_DELAY_MS).reduceMotion(ReduceMotion.Never);

export default function LoadingState() {
  const { colors } = useTheme();
  return (
    <Animated.View entering={DELAYED_FADE} style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colors.accent}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: 40 }
});
