import { useEffect } from "react";
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useAppLockState } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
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
      <View aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {(isLocked || isObscured) && cover}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 }
});
