import { router, useIsFocused, useNavigation } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import ErrorMessage from "../../components/common/ErrorMessage";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import LegalLinks from "../../components/Legal/LegalLinks";
import MembershipPitch from "../../components/Paywall/MembershipPitch";
import PlanPicker from "../../components/Paywall/PlanPicker";
import { navigateBack } from "../../components/Shell/navigation";
import { GUTTERS } from "../../constants/theme";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { useProducts } from "../../hooks/membership/useProducts";
import { usePurchaseRestoration } from "../../hooks/membership/usePurchaseRestoration";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import {
  describeMembership,
  describePurchaseError,
  formatPurchaseLabel
} from "../../utils/membershipLabels";

const EDITOR_ROUTE_NAMES = ["punch-out", "stamps/[stampId]/edit"];

/** Leads to Today or the read-only Collection, unless that would close an unsaved stamp. */
export default function PaywallScreen() {
  const navigation = useNavigation();
  const membership = useEntitlement();
  const catalog = useProducts();
  const [productId, setProductId] = useState("yearly");
  const product = catalog.products?.find(({ id }) => id === productId);

  function leavePaywall(isEntitled) {
    // A purchase can complete after the user has left this screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.getState().routes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name))) {
      navigateBack();
    } else {
      router.dismissTo(isEntitled ? "/" : "/collection");
    }
  }

  const dismissPaywall = () => leavePaywall(membership.isEntitled);
  const purchase = useAsyncAction(async () => {
    await membership.purchaseProduct(productId);
    leavePaywall(true);
  });
  const { restoreMembership, isRestoring } = usePurchaseRestoration(() => leavePaywall(true));
  const isMember = membership.isEntitled && !purchase.isRunning;
  useHardwareBack(useIsFocused(), dismissPaywall);

  return (
    <Screen
      header={
        <BarHeader isCloseButton onBack={dismissPaywall}>
          {!isMember && (
            <ActionButton
              variant="plain"
              label="Restore"
              isBusy={isRestoring}
              onPress={restoreMembership}
            />
          )}
        </BarHeader>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        {isMember ? (
          <MembershipPitch title="You’re a member" subtitle={describeMembership(membership)} />
        ) : (
          <>
            <MembershipPitch title="Keep the whole year" />
            <PlanPicker catalog={catalog} selectedProduct={product} onSelect={setProductId} />
          </>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {purchase.error && !isMember && (
          <ErrorMessage message={describePurchaseError(purchase.error)} style={styles.error} />
        )}
        {isMember ? (
          <ActionButton label="Continue" onPress={dismissPaywall} />
        ) : (
          <ActionButton
            label={product ? formatPurchaseLabel(product) : "Continue"}
            disabled={!product}
            isBusy={purchase.isRunning}
            onPress={purchase.runAction}
          />
        )}
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
  footer: { paddingHorizontal: GUTTERS.text, paddingTop: 8 },
  error: { marginBottom: 12 }
});
