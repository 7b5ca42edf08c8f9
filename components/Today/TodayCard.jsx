import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";

/** The sheet that holds `stamp` (an element), a title, one line of detail, and `children`. */
export default function TodayCard({ stamp, title, detail, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.sheet }]}>
      {stamp}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="textMuted" style={styles.detail}>
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: 30, paddingBottom: 22, borderRadius: RADII.card },
  title: { marginTop: 28, marginHorizontal: 20, textAlign: "center" },
  detail: { marginTop: 5, marginHorizontal: 20, textAlign: "center" }
});
