import LockKeyholeIcon from "lucide-react-native/icons/lock-keyhole";
import { useEffect, useState } from "react";
import { useAppLockState } from "../../contexts/AppLockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import SettingsRow from "./SettingsRow";

const LABEL_BY_METHOD = {
  faceId: "Lock with Face ID",
  touchId: "Lock with Touch ID",
  biometrics: "Lock with fingerprint or face",
  passcode: "Lock with passcode"
};

export default function AppLockRow() {
  const { biometrics } = useServices();
  const { isEnabled, setLockEnabled } = useAppLockState();
  const { requestConfirmation } = useDialogs();
  const [method, setMethod] = useState(null);

  useEffect(() => {
    biometrics.getMethod().then(setMethod);
  }, [biometrics]);

  async function toggleLock(shouldEnable) {
    if (shouldEnable && (await biometrics.getMethod()) === null) {
      await requestConfirmation({
        icon: LockKeyholeIcon,
        title: "Set a passcode first",
        message:
          "Stamplet locks with your phone’s own screen lock. Add one in your phone’s settings, then come back.",
        confirmLabel: "OK",
        cancelLabel: null
      });
      return;
    }
    await setLockEnabled(shouldEnable);
  }

  return (
    <SettingsRow
      label={LABEL_BY_METHOD[method] ?? "Lock my diary"}
      isOn={isEnabled}
      onToggle={toggleLock}
    />
  );
}
