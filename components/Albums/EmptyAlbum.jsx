import FolderOpenIcon from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useSyncStatus } from "../../contexts/SyncContext";
import { updateStamps } from "../../db/stamps";
import { useWriteGuard } from "../../hooks/useWriteGuard";
import StampPickerSheet from "../Canvas/StampPickerSheet";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import FirstSyncState from "../Sync/FirstSyncState";

export default function EmptyAlbum({ albumId }) {
  const database = useDatabase();
  const guardWrite = useWriteGuard();
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  const [isPicking, setIsPicking] = useState(false);

  function addStamps(stampIds) {
    setIsPicking(false);
    if (stampIds !== null) {
      guardWrite(() => updateStamps(database, stampIds, { albumId }));
    }
  }

  if (isFirstSync) {
    return <FirstSyncState />;
  }
  return (
    <>
      <EmptyState
        icon={FolderOpenIcon}
        title="Nothing in this album yet"
        message="Move stamps here from your Collection, or choose this album when you make one."
      >
        <ActionButton label="Choose stamps" onPress={() => guardWrite(() => setIsPicking(true))} />
      </EmptyState>
      {isPicking && <StampPickerSheet onClosed={addStamps} />}
    </>
  );
}
