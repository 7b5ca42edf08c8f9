import { useEffect } from "react";
import { BackHandler, Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useAppLockState } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
import CoveredContent from "../common/CoveredContent";
import LockScreen from "./LockScreen";

/** Covers `children` while the diary is locked. They stay mounted, so a draft survives the lock. */
export default function AppLockGate({ children }) {
  const { appSwitcher } = useServices();
  const { isEnabled, isLocked, isObscured, unlockDiary } = useAppLockState();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    appSwitcher.setPreviewHidden(true);
    return () => {
      appSwitcher.setPreviewHidden(false);
    };
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  // The cover must lie above an open dialog, and iOS cannot present a second Modal over one.
  const lockScreen = <LockScreen onUnlock={isLocked ? unlockDiary : undefined} />;
  const cover =
    Platform.OS === "ios" ? (
      <FullWindowOverlay>{lockScreen}</FullWindowOverlay>
    ) : (
      <Modal
        aria-label="Locked"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => BackHandler.exitApp()}
      >
        {lockScreen}
      </Modal>
    );

  return (
    <>
      <CoveredContent isCovered={isLocked} style={isLocked && styles.hidden}>
        {children}
      </CoveredContent>
      {(isLocked || isObscured) && cover}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 }
});
