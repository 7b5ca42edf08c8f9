import { millisecondsInHour } from "date-fns/constants";
import { router } from "expo-router";
import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useRef } from "react";
import { registerDraft } from "../../components/Editor/stampDrafts";
import { useAppLock } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useToast } from "../../contexts/ToastContext";
import { formatDayDate } from "../../utils/dates";
import { useActionMenu } from "../useActionMenu";
import { usePermissionExplanation } from "../usePermissionExplanation";
import { useWriteGuard } from "../useWriteGuard";
import { useAdditionalStampConfirmation } from "./useAdditionalStampConfirmation";

// Android can end the process while the camera is open, so the intended day is stored.
const PENDING_DAY_KEY = "pendingPhotoDayDate";

// A newer file can be in use: Android can recreate the screens while it delivers a picked photo.
const TEMPORARY_PHOTO_RETENTION_MS = millisecondsInHour;

const PICKER_ERROR_MESSAGES = {
  camera: "We couldn’t get a photo from the camera. Try again, or pick one from your library.",
  library: "We couldn’t get that photo. If it’s stored in the cloud, check your connection."
};

// The editor mounts in a later render, so its session is retained here. It releases it on exit.
function openEditor(photo, dayDate, retainSession) {
  const draftId = registerDraft({ photo, dayDate, releaseSession: retainSession() });
  router.push({ pathname: "/punch-out", params: { draftId } });
}

/**
 * Returns `makeStamp({ dayDate, source })`, which picks a photo and opens the editor. `source` is
 * "camera" or "library"; without it, a menu offers both.
 */
export function useStampCreation() {
  const { photoPicker } = useServices();
  const { accountStorage, getState, retainSession, runWithRetainedSession } = useSession();
  const { runWithoutLocking } = useAppLock();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const showActionMenu = useActionMenu();
  const explainDeniedPermission = usePermissionExplanation();
  const confirmAdditionalStamp = useAdditionalStampConfirmation();
  const isPickingRef = useRef(false);

  async function pickPhoto(dayDate, source) {
    if (source === "camera" && !(await runWithoutLocking(photoPicker.requestCameraPermission))) {
      await explainDeniedPermission("camera");
      return;
    }
    await accountStorage.setValue(PENDING_DAY_KEY, dayDate);
    const photo = await runWithoutLocking(() => photoPicker.pickPhoto(source));
    if (photo) {
      openEditor(photo, dayDate, retainSession);
    }
  }

  async function openPicker(dayDate, source) {
    // The source menu stays open when the session ends, and no editor could then take the photo.
    if (isPickingRef.current || getState().user === null) {
      return;
    }
    isPickingRef.current = true;
    await runWithRetainedSession(() => pickPhoto(dayDate, source)).catch(() =>
      showToast(PICKER_ERROR_MESSAGES[source])
    );
    isPickingRef.current = false;
  }

  return function makeStamp({ dayDate, source }) {
    return guardWrite(async () => {
      if (!(await confirmAdditionalStamp(dayDate))) {
        return;
      }
      if (source) {
        await openPicker(dayDate, source);
        return;
      }
      showActionMenu({
        title: `Add a stamp for ${formatDayDate(dayDate, "d MMMM")}`,
        actions: [
          { label: "Camera", icon: CameraIcon, onPress: () => openPicker(dayDate, "camera") },
          { label: "Library", icon: ImageIcon, onPress: () => openPicker(dayDate, "library") }
        ]
      });
    });
  };
}

/**
 * Opens the editor for a photo that was picked while Android had ended the process, and deletes the
 * temporary photos that an earlier process left.
 */
export function usePendingPhotoRecovery() {
  const { clock, photoPicker, photoStorage } = useServices();
  const { accountStorage, retainSession, runWithRetainedSession } = useSession();
  const showToast = useToast();

  useEffect(() => {
    async function recoverPhoto() {
      const photo = await photoPicker.getPendingPhoto();
      // The pending photo is now a new copy, so the camera's own file, of any age, is not needed.
      photoStorage
        .deleteTemporaryPhotosBefore(clock.now() - TEMPORARY_PHOTO_RETENTION_MS)
        .catch((error) => console.warn("Deleting temporary photos failed:", error));
      const dayDate = photo && (await accountStorage.getValue(PENDING_DAY_KEY));
      if (dayDate) {
        openEditor(photo, dayDate, retainSession);
      }
    }
    runWithRetainedSession(recoverPhoto).catch(() => showToast(PICKER_ERROR_MESSAGES.camera));
  }, [
    accountStorage,
    clock,
    photoPicker,
    photoStorage,
    retainSession,
    runWithRetainedSession,
    showToast
  ]);
}
