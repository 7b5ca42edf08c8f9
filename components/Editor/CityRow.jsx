import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export default function CityRow({ icon: Icon, title, detail, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors.sheet }]}>
        <Icon size={20} color={colors.primary} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 9 },
  badge: {
    width: 42,
    height: 42,
    borderRadius: 21,
    alignItems: "center",
    justifyContent: "center"
  },
  text: { flex: 1 }
});
