import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

const LINKS = [
  { label: "Terms", href: "/terms" },
  { label: "Privacy", href: "/privacy" }
];

export default function LegalLinks() {
  return (
    <View style={styles.row}>
      {LINKS.map(({ label, href }) => (
        <Touchable key={href} role="link" onPress={() => router.navigate(href)} style={styles.link}>
          <AppText variant="label" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: 12 },
  label: { textDecorationLine: "underline" }
});
