import { StyleSheet } from "react-native";
import AppText from "../common/AppText";

export default function StampCellLabel({ color = "textMuted", children }) {
  return (
    <AppText variant="label" color={color} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 9, textAlign: "center" }
});
