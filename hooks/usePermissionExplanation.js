import BellOffIcon from "lucide-react-native/icons/bell-off";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";

const EXPLANATIONS = {
  camera: {
    icon: CameraOffIcon,
    title: "Camera access is off",
    message:
      "To take a photo here, allow Stamplet to use the camera in Settings. You can still pick one from your library."
  },
  location: {
    icon: MapPinOffIcon,
    title: "Location access is off",
    message:
      "To put your city on postmarks, allow approximate location in Settings. Only the city’s name is kept."
  },
  notifications: {
    icon: BellOffIcon,
    title: "Notifications are off",
    message: "To get your daily reminder, allow notifications from Stamplet in Settings."
  }
};

/**
 * Returns `explainDeniedPermission(permission)`, which shows a dialog with a button that opens the
 * system settings. `permission` is "camera", "location" or "notifications".
 */
export function usePermissionExplanation() {
  const { openSystemSettings } = useServices();
  const { requestConfirmation } = useDialogs();

  return async function explainDeniedPermission(permission) {
    const shouldOpenSettings = await requestConfirmation({
      ...EXPLANATIONS[permission],
      confirmLabel: "Open Settings",
      cancelLabel: "Not now"
    });
    if (shouldOpenSettings) {
      await openSystemSettings();
    }
  };
}
