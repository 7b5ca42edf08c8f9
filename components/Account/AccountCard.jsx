import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { GUTTERS, RADII, SHADOWS } from "../../constants/theme";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { useSession } from "../../contexts/SessionContext";
import { getSignatureStrokes } from "../../db/signature";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { describeMembership } from "../../utils/membershipLabels";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SignatureMark from "../Signature/SignatureMark";

/** The address, the membership status and, if there is room, the signature. It opens Membership. */
export default function AccountCard() {
  const { colors } = useTheme();
  const { user } = useSession();
  const membershipText = describeMembership(useEntitlement());
  const isLargeText = useIsLargeText();
  const strokes = useLiveQuery(getSignatureStrokes);
  return (
    <Touchable
      aria-label={`${user.authSubject}, ${membershipText}`}
      onPress={() => router.navigate("/membership")}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{user.authSubject}</AppText>
        <AppText variant="label" color="textMuted">
          {membershipText}
        </AppText>
      </View>
      {strokes && !isLargeText && (
        <SignatureMark strokes={strokes} width={68} color={colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: GUTTERS.card,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card
  },
  labels: { flex: 1, gap: 3 }
});
