import CloudDownloadIcon from "lucide-react-native/icons/cloud-download";
import { useEffect, useState } from "react";
import { useSyncActions, useSyncStatus } from "../../contexts/SyncContext";
import { listDownloads } from "../../db/syncPhotos";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import NoticeCard from "../common/NoticeCard";

const REQUESTED_PHOTO_COUNT = 12;

function describeDownloads({ downloadCount, phase, isMetered }, isRequested) {
  const subject = `${formatCount(downloadCount, "photo")} ${downloadCount === 1 ? "isn’t" : "aren’t"} on this phone yet.`;
  if (phase === "offline") {
    return `${subject} Go online first for a complete archive.`;
  }
  return isMetered && !isRequested
    ? `${subject} Photos download on Wi-Fi, or now if you like.`
    : `${subject} Wait for the download for a complete archive.`;
}

/** Says that an export would lack photos, and offers to download them on a metered network. */
export default function PhotoDownloadNotice() {
  const { colors } = useTheme();
  const status = useSyncStatus();
  const { requestPhoto } = useSyncActions();
  const [isRequested, setIsRequested] = useState(false);
  const nextStamps = useLiveQuery(listDownloads, "photo", [], REQUESTED_PHOTO_COUNT);

  useEffect(() => {
    const cancelFunctions = isRequested ? nextStamps?.map(({ id }) => requestPhoto(id)) : [];
    return () => cancelFunctions?.forEach((cancelRequest) => cancelRequest());
  }, [isRequested, nextStamps, requestPhoto]);

  if (status.downloadCount === 0) {
    return null;
  }
  return (
    <>
      <NoticeCard
        icon={CloudDownloadIcon}
        message={describeDownloads(status, isRequested)}
        style={{ backgroundColor: colors.slot }}
      />
      {status.isMetered && status.phase !== "offline" && (
        <ActionButton
          label={isRequested ? "Downloading" : "Download now"}
          variant="surface"
          isBusy={isRequested}
          onPress={() => setIsRequested(true)}
        />
      )}
    </>
  );
}
