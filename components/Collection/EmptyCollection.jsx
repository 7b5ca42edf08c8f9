import StampIcon from "lucide-react-native/icons/stamp";
import { useSyncStatus } from "../../contexts/SyncContext";
import { useStampCreation } from "../../hooks/useStampCreation";
import { useToday } from "../../hooks/useToday";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import FirstSyncState from "../Sync/FirstSyncState";

export default function EmptyCollection() {
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  const makeStamp = useStampCreation();
  const today = useToday();
  if (isFirstSync) {
    return <FirstSyncState />;
  }
  return (
    <EmptyState
      icon={StampIcon}
      title="No stamps yet"
      message="Each stamp you make is numbered and filed here, on its month’s sheet."
    >
      <ActionButton label="Make a stamp" onPress={() => makeStamp({ dayDate: today })} />
    </EmptyState>
  );
}
