import { router, useLocalSearchParams } from "expo-router";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import FolderXIcon from "lucide-react-native/icons/folder-x";
import EmptyAlbum from "../../../components/Albums/EmptyAlbum";
import SelectionHeader from "../../../components/Collection/SelectionHeader";
import StampBrowser from "../../../components/Collection/StampBrowser";
import ActionButton from "../../../components/common/ActionButton";
import EmptyState from "../../../components/common/EmptyState";
import IconAction from "../../../components/common/IconAction";
import LoadingState from "../../../components/common/LoadingState";
import Screen from "../../../components/common/Screen";
import BarHeader from "../../../components/Header/BarHeader";
import { navigateBack } from "../../../components/Shell/navigation";
import { getAlbum } from "../../../db/albums";
import { useNamedRecordActions } from "../../../hooks/browse/useNamedRecordActions";
import { useStampSelection } from "../../../hooks/browse/useStampSelection";
import { useLiveQuery } from "../../../hooks/useLiveQuery";

function openCollection() {
  router.dismissTo("/collection");
}

export default function AlbumScreen() {
  const { albumId } = useLocalSearchParams();
  const album = useLiveQuery(getAlbum, albumId);
  const selection = useStampSelection();
  const { showMenu } = useNamedRecordActions("album");

  if (!album) {
    return (
      <Screen header={<BarHeader />}>
        {album === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={FolderXIcon}
            title="This album is gone"
            message="It may have been deleted on another device. Its stamps are still in your Collection."
          >
            <ActionButton label="Show all stamps" onPress={openCollection} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const header = selection.isSelecting ? (
    <SelectionHeader selection={selection} />
  ) : (
    <BarHeader title={album.name}>
      <IconAction icon={CircleCheckIcon} label="Select stamps" onPress={selection.startSelection} />
      <IconAction
        icon={EllipsisIcon}
        label="Album options"
        onPress={() => showMenu(album.id, album.name, { onDeleted: navigateBack })}
      />
    </BarHeader>
  );
  return (
    <Screen header={header}>
      <StampBrowser
        albumId={albumId}
        selection={selection}
        emptyState={<EmptyAlbum albumId={albumId} />}
      />
    </Screen>
  );
}
