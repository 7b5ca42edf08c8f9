import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";

export default function ErrorMessage({ message, style }) {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={[styles.row, style]}>
      <CircleAlertIcon size={20} color={colors.danger} />
      <AppText variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  message: { flex: 1 }
});
