import FolderIcon from "lucide-react-native/icons/folder";
import PlusIcon from "lucide-react-native/icons/plus";
import AlbumCard from "../../../components/Albums/AlbumCard";
import ActionButton from "../../../components/common/ActionButton";
import IconAction from "../../../components/common/IconAction";
import Screen from "../../../components/common/Screen";
import GalleryGrid from "../../../components/Gallery/GalleryGrid";
import BarHeader from "../../../components/Header/BarHeader";
import EmptyListState from "../../../components/Sync/EmptyListState";
import { listAlbums } from "../../../db/albums";
import { useNamedRecordActions } from "../../../hooks/browse/useNamedRecordActions";
import { useLiveQuery } from "../../../hooks/useLiveQuery";

const MIN_CARD_WIDTH = 130;

export default function AlbumsScreen() {
  const albums = useLiveQuery(listAlbums);
  const { requestCreation: requestNewAlbum, showMenu } = useNamedRecordActions("album");

  const header = (
    <BarHeader title="Albums">
      <IconAction icon={PlusIcon} label="New album" onPress={requestNewAlbum} />
    </BarHeader>
  );
  return (
    <Screen header={header}>
      <GalleryGrid
        records={albums}
        minCardWidth={MIN_CARD_WIDTH}
        renderCard={(album, width) => (
          <AlbumCard
            album={album}
            width={width}
            onShowMenu={() => showMenu(album.id, album.name)}
          />
        )}
        emptyState={
          <EmptyListState
            icon={FolderIcon}
            title="No albums yet"
            message="Gather stamps that belong together: a trip, a season, a very good dog."
          >
            <ActionButton label="Start an album" icon={PlusIcon} onPress={requestNewAlbum} />
          </EmptyListState>
        }
      />
    </Screen>
  );
}
