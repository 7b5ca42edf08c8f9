import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import LoadingState from "../../components/common/LoadingState";
import Screen from "../../components/common/Screen";
import SignatureForm from "../../components/Signature/SignatureForm";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { useSession } from "../../contexts/SessionContext";
import { useIsFirstSyncRunning } from "../../contexts/SyncContext";
import { getSignatureStrokes } from "../../db/signature";
import { useLiveQuery } from "../../hooks/useLiveQuery";

/** Setup ends when the account has a signature, whether it was drawn here or arrived by sync. */
export default function SignatureSetupScreen() {
  const { updateUser } = useSession();
  const { isEntitled } = useEntitlement();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  // The parameter repeats the query when the sync ends, so that an earlier null is not trusted.
  const strokes = useLiveQuery(getSignatureStrokes, isFirstSyncRunning);
  const hasSignature = Boolean(strokes);

  // Once shown, the pad stays: a sync retry must not discard a drawing.
  const [isPadShown, setIsPadShown] = useState(false);
  if (!isPadShown && !isFirstSyncRunning && strokes === null) {
    setIsPadShown(true);
  }

  const finishSetup = useEffectEvent(() => {
    // If this write fails, the stored signature finishes the setup again at the next launch.
    updateUser({ onboardingDone: true }).catch((error) =>
      console.warn("Saving onboardingDone failed:", error)
    );
    if (!isEntitled) {
      router.replace("/paywall");
    }
  });
  useEffect(() => {
    if (hasSignature) {
      finishSetup();
    }
  }, [hasSignature]);

  return (
    <Screen>
      {isPadShown ? (
        <SignatureForm>
          <AppText variant="eyebrow" color="primary" style={styles.step}>
            Step 1 of 2
          </AppText>
          <AppText role="heading" variant="title">
            Draw your mark
          </AppText>
          <AppText color="textMuted">
            Initials, a doodle, a flourish. It’s the only handwriting in your diary, and it signs
            your scrapbook pages.
          </AppText>
        </SignatureForm>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { marginTop: "6%" }
});
