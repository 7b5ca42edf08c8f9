import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import AppText from "../../components/common/AppText";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import LegalLinks from "../../components/Legal/LegalLinks";
import MembershipPitch from "../../components/Paywall/MembershipPitch";
import { GUTTERS } from "../../constants/theme";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { usePurchaseRestoration } from "../../hooks/membership/usePurchaseRestoration";
import { describeMembership } from "../../utils/membershipLabels";

export default function MembershipScreen() {
  const membership = useEntitlement();
  const { restoreMembership, isRestoring } = usePurchaseRestoration();
  return (
    <Screen header={<BarHeader title="Membership" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <MembershipPitch
          title={membership.isEntitled ? "You’re a member" : "Your diary is read-only"}
          subtitle={describeMembership(membership)}
        />
        <AppText variant="detail" color="textMuted" style={styles.note}>
          Browsing, sharing and exporting your stamps never needs a membership.
        </AppText>
        <View style={styles.actions}>
          {!membership.isEntitled && (
            <ActionButton label="See plans" onPress={() => router.navigate("/paywall")} />
          )}
          <ActionButton
            variant="secondary"
            label="Restore"
            isBusy={isRestoring}
            onPress={restoreMembership}
          />
        </View>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 8 },
  note: { marginVertical: 24, marginHorizontal: GUTTERS.text, textAlign: "center" },
  actions: { gap: 10, marginTop: "auto", marginHorizontal: GUTTERS.text }
});
