import FolderIcon from "lucide-react-native/icons/folder";
import PlusIcon from "lucide-react-native/icons/plus";
import AlbumGrid from "../../../components/Albums/AlbumGrid";
import ActionButton from "../../../components/common/ActionButton";
import IconAction from "../../../components/common/IconAction";
import LoadingState from "../../../components/common/LoadingState";
import Screen from "../../../components/common/Screen";
import BarHeader from "../../../components/Header/BarHeader";
import EmptyListState from "../../../components/Sync/EmptyListState";
import { listAlbums } from "../../../db/albums";
import { useNamedRecordActions } from "../../../hooks/browse/useNamedRecordActions";
import { useLiveQuery } from "../../../hooks/useLiveQuery";

export default function AlbumsScreen() {
  const albums = useLiveQuery(listAlbums);
  const { requestCreation: requestNewAlbum } = useNamedRecordActions("album");

  function renderContent() {
    if (!albums) {
      return <LoadingState />;
    }
    if (albums.length > 0) {
      return <AlbumGrid albums={albums} />;
    }
    return (
      <EmptyListState
        icon={FolderIcon}
        title="No albums yet"
        message="Gather stamps that belong together: a trip, a season, a very good dog."
      >
        <ActionButton label="Start an album" icon={PlusIcon} onPress={requestNewAlbum} />
      </EmptyListState>
    );
  }

  const header = (
    <BarHeader title="Albums">
      <IconAction icon={PlusIcon} label="New album" onPress={requestNewAlbum} />
    </BarHeader>
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
