import { StyleSheet, View } from "react-native";
import { GUTTERS, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import StampIllustration from "../Stamp/StampIllustration";
import AppText from "./AppText";

/** The card at the top of a screen: a stamp illustration with `icon`, a title and `children`. */
export default function IllustratedCard({ icon, title, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.sheet }]}>
      <StampIllustration icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: 8,
    marginHorizontal: GUTTERS.card,
    paddingHorizontal: GUTTERS.card,
    paddingBottom: 24,
    borderRadius: RADII.card
  },
  title: { marginTop: -14, textAlign: "center" }
});
