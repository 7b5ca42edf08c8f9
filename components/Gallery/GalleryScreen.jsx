import PlusIcon from "lucide-react-native/icons/plus";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import ActionButton from "../common/ActionButton";
import IconAction from "../common/IconAction";
import Screen from "../common/Screen";
import TitleHeader from "../Header/TitleHeader";
import EmptyListState from "../Sync/EmptyListState";
import GalleryGrid from "./GalleryGrid";

/** The tab that lists the `records` of `type` ("wall" or "scrapbook"), each as a `Card`. */
export default function GalleryScreen({
  type,
  title,
  records,
  card: Card,
  minCardWidth,
  icon,
  emptyMessage
}) {
  const { createAndOpenRecord, openRecord, showMenu } = useNamedRecordActions(type);
  const header = (
    <TitleHeader title={title}>
      <IconAction icon={PlusIcon} label={`New ${type}`} onPress={createAndOpenRecord} />
    </TitleHeader>
  );
  return (
    <Screen isTab header={header}>
      <GalleryGrid
        records={records}
        minCardWidth={minCardWidth}
        renderCard={(record, width) => (
          <Card
            record={record}
            width={width}
            onPress={() => openRecord(record.id)}
            onMenuPress={(name) => showMenu(record.id, name)}
          />
        )}
        emptyState={
          <EmptyListState icon={icon} title={`No ${type}s yet`} message={emptyMessage}>
            <ActionButton label={`Start a ${type}`} icon={PlusIcon} onPress={createAndOpenRecord} />
          </EmptyListState>
        }
      />
    </Screen>
  );
}
