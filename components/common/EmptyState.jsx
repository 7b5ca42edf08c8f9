import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useFontScale } from "../../hooks/useFontScale";
import StampIllustration from "../Stamp/StampIllustration";
import AppText from "./AppText";

const ACTIONS_WIDTH = 260;

/** Fills the screen with an illustration, a title, one sentence and `children` (the next action). */
export default function EmptyState({ icon, title, message, children }) {
  const actionsStyle = { maxWidth: ACTIONS_WIDTH * useFontScale() };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <StampIllustration icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={[styles.actions, actionsStyle]}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GUTTERS.text,
    paddingTop: 16,
    paddingBottom: 40
  },
  title: { marginTop: 24, textAlign: "center" },
  message: { marginTop: 8, maxWidth: 320, textAlign: "center" },
  actions: { marginTop: 24, width: "100%", gap: 10 }
});
