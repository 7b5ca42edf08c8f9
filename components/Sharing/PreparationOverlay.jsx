import { StatusBar } from "expo-status-bar";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { RADII } from "../../constants/theme";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useTheme } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import StampOutline from "../Stamp/StampOutline";

/** Not a native Modal, because iOS cannot present the share sheet while one is closing. */
export default function PreparationOverlay({ label, onCancel }) {
  const { colors } = useTheme();
  useHardwareBack(true, onCancel);
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <StatusBar style="light" />
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        <StampOutline size={68} style={styles.illustration}>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </StampOutline>
        <AppText role="alert" variant="heading" style={styles.label}>
          {label}
        </AppText>
        <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: "center", justifyContent: "center" },
  card: { width: 280, gap: 18, padding: 24, paddingTop: 28, borderRadius: RADII.card },
  illustration: { alignSelf: "center", transform: [{ rotate: "-4deg" }] },
  label: { textAlign: "center" }
});
