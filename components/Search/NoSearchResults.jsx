import SearchXIcon from "lucide-react-native/icons/search-x";
import { useSyncStatus } from "../../contexts/SyncContext";
import EmptyState from "../common/EmptyState";
import FirstSyncState from "../Sync/FirstSyncState";

export default function NoSearchResults({ text }) {
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  if (isFirstSync) {
    return <FirstSyncState />;
  }
  return (
    <EmptyState
      icon={SearchXIcon}
      title="No stamps found"
      message={`Nothing matches “${text.trim()}”. Try fewer or shorter words.`}
    />
  );
}
