import PlusIcon from "lucide-react-native/icons/plus";
import { useGalleryActions } from "../../hooks/useGalleryActions";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import IconAction from "../common/IconAction";
import Screen from "../common/Screen";
import TitleHeader from "../Header/TitleHeader";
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
  const { createAndOpenRecord, openRecord, showMenu } = useGalleryActions(type);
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
          <EmptyState icon={icon} title={`No ${type}s yet`} message={emptyMessage}>
            <ActionButton label={`Start a ${type}`} icon={PlusIcon} onPress={createAndOpenRecord} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
