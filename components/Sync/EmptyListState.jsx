import { useSyncStatus } from "../../contexts/SyncContext";
import EmptyState from "../common/EmptyState";
import FirstSyncState from "./FirstSyncState";

/** The EmptyState of a list of diary records, withheld until the first sync shows that it is empty. */
export default function EmptyListState(props) {
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  return isFirstSync ? <FirstSyncState /> : <EmptyState {...props} />;
}
