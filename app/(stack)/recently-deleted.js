import Trash2Icon from "lucide-react-native/icons/trash-2";
import EmptyState from "../../components/common/EmptyState";
import LoadingState from "../../components/common/LoadingState";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import DeletedStampList from "../../components/RecentlyDeleted/DeletedStampList";
import FirstSyncState from "../../components/Sync/FirstSyncState";
import { RECENTLY_DELETED_DAYS } from "../../constants/limits";
import { useSyncStatus } from "../../contexts/SyncContext";
import { listRecentlyDeletedStamps } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";

export default function RecentlyDeletedScreen() {
  const stamps = useLiveQuery(listRecentlyDeletedStamps);
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);

  function renderContent() {
    if (!stamps) {
      return <LoadingState />;
    }
    if (stamps.length > 0) {
      return <DeletedStampList stamps={stamps} />;
    }
    if (isFirstSync) {
      return <FirstSyncState />;
    }
    return (
      <EmptyState
        icon={Trash2Icon}
        title="Nothing deleted"
        message={`A stamp you delete waits here for ${RECENTLY_DELETED_DAYS} days, in case you change your mind.`}
      />
    );
  }

  return <Screen header={<BarHeader title="Recently deleted" />}>{renderContent()}</Screen>;
}
