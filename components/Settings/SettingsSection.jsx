import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";

/** A group of SettingsRow under an optional ruled `title`. It applies the horizontal gutters. */
export default function SettingsSection({ title, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title && (
        <View style={[styles.header, { borderColor: colors.sheet }]}>
          <AppText role="heading" variant="barTitle">
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 22, marginHorizontal: GUTTERS.text },
  header: { paddingBottom: 7, borderBottomWidth: 2 }
});
