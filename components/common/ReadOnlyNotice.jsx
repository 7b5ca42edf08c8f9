import { router } from "expo-router";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import EyeIcon from "lucide-react-native/icons/eye";
import { StyleSheet } from "react-native";
import { GUTTERS, MIN_TARGET_SIZE, RADII } from "../../constants/theme";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Shown without an entitlement; opens the Paywall. */
export default function ReadOnlyNotice({ style }) {
  const { colors } = useTheme();
  const { isEntitled } = useEntitlement();
  if (isEntitled) {
    return null;
  }
  return (
    <Touchable
      onPress={() => router.navigate("/paywall")}
      style={[
        styles.notice,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style
      ]}
    >
      <EyeIcon size={18} color={colors.primary} />
      <AppText variant="label" color="textMuted" style={styles.message}>
        Your diary is read-only. Making and editing stamps needs a membership.
      </AppText>
      <ChevronRightIcon size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: GUTTERS.card,
    marginBottom: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.input
  },
  message: { flex: 1 }
});
