import FolderOpenIcon from "lucide-react-native/icons/folder-open";
import { useSyncStatus } from "../../contexts/SyncContext";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import FirstSyncState from "../Sync/FirstSyncState";

export default function EmptyAlbum({ onShowAllStamps }) {
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  if (isFirstSync) {
    return <FirstSyncState />;
  }
  return (
    <EmptyState
      icon={FolderOpenIcon}
      title="Nothing in this album yet"
      message="Touch and hold a stamp in your Collection to select it, then move it here."
    >
      <ActionButton label="Show all stamps" onPress={onShowAllStamps} />
    </EmptyState>
  );
}
