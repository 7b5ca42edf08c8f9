import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";

/** A short message that is not an error, such as the result of an action. */
export default function NoticeCard({ icon: Icon, message, style }) {
  const { colors } = useTheme();
  return (
    <View accessible role="status" style={[styles.card, { backgroundColor: colors.sheet }, style]}>
      <Icon size={20} color={colors.primary} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 10, padding: 14, borderRadius: RADII.button },
  message: { flex: 1 }
});
