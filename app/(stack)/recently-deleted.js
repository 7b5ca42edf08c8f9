import Trash2Icon from "lucide-react-native/icons/trash-2";
import LoadingState from "../../components/common/LoadingState";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import DeletedStampList from "../../components/RecentlyDeleted/DeletedStampList";
import EmptyListState from "../../components/Sync/EmptyListState";
import { RECENTLY_DELETED_DAYS } from "../../constants/limits";
import { listRecentlyDeletedStamps } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";

export default function RecentlyDeletedScreen() {
  const stamps = useLiveQuery(listRecentlyDeletedStamps);

  function renderContent() {
    if (!stamps) {
      return <LoadingState />;
    }
    if (stamps.length > 0) {
      return <DeletedStampList stamps={stamps} />;
    }
    return (
      <EmptyListState
        icon={Trash2Icon}
        title="Nothing deleted"
        message={`A stamp you delete waits here for ${RECENTLY_DELETED_DAYS} days, in case you change your mind.`}
      />
    );
  }

  return <Screen header={<BarHeader title="Recently deleted" />}>{renderContent()}</Screen>;
}
