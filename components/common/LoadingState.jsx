import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useTheme } from "../../hooks/useTheme";

// Local queries usually finish within this delay, so the spinner does not flash.
const APPEARANCE_DELAY_MS = 300;

export default function LoadingState() {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={styles.container}>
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
