import ImageOffIcon from "lucide-react-native/icons/image-off";
import PackageCheckIcon from "lucide-react-native/icons/package-check";
import ShareIcon from "lucide-react-native/icons/share";
import { useEffect, useState } from "react";
import { useAppLock } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import ErrorMessage from "../common/ErrorMessage";
import NoticeCard from "../common/NoticeCard";
import { describeMissingPhotos, formatFileSize } from "./archiveMessages";

/** Offers the finished `archive` until it unmounts, so that a closed share sheet costs nothing. */
export default function ExportResult({ archive, onDone }) {
  const { sharing } = useServices();
  const { runWithoutLocking } = useAppLock();
  const [wasShared, setWasShared] = useState(false);
  const { uri, size, photoCount, missingPhotoDates } = archive;

  useEffect(() => () => void sharing.releaseFile(uri).catch(console.warn), [sharing, uri]);

  const { runAction, isRunning, error } = useAsyncAction(async () => {
    await runWithoutLocking(() => sharing.shareFile(uri, "application/zip"));
    setWasShared(true);
  });

  return (
    <EmptyState
      icon={PackageCheckIcon}
      title="Your archive is ready"
      message={`${formatCount(photoCount, "photo")}, ${formatFileSize(size)}. Save it somewhere private: anyone who has the file can read your diary.`}
    >
      {missingPhotoDates.length > 0 && (
        <NoticeCard icon={ImageOffIcon} message={describeMissingPhotos(missingPhotoDates)} />
      )}
      {error && <ErrorMessage message="We couldn’t open the share sheet. Please try again." />}
      <ActionButton label="Save or send" icon={ShareIcon} isBusy={isRunning} onPress={runAction} />
      {wasShared && <ActionButton label="Done" variant="secondary" onPress={onDone} />}
    </EmptyState>
  );
}
