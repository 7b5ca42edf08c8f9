import { router } from "expo-router";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import FolderIcon from "lucide-react-native/icons/folder";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import EmptyAlbum from "../../components/Albums/EmptyAlbum";
import AlbumFilterChips from "../../components/Collection/AlbumFilterChips";
import DownloadProgress from "../../components/Collection/DownloadProgress";
import EmptyCollection from "../../components/Collection/EmptyCollection";
import SelectionHeader from "../../components/Collection/SelectionHeader";
import StampBrowser from "../../components/Collection/StampBrowser";
import IconAction from "../../components/common/IconAction";
import ReadOnlyNotice from "../../components/common/ReadOnlyNotice";
import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";
import { getLastDayDate } from "../../db/stampQueries";
import { useStampSelection } from "../../hooks/browse/useStampSelection";
import { useLiveQuery } from "../../hooks/useLiveQuery";

export default function CollectionScreen() {
  const [albumId, setAlbumId] = useState(null);
  const selection = useStampSelection();
  const hasStamps = Boolean(useLiveQuery(getLastDayDate));

  const header = selection.isSelecting ? (
    <SelectionHeader selection={selection} />
  ) : (
    <TitleHeader title="Collection">
      {hasStamps && (
        <IconAction
          icon={CircleCheckIcon}
          label="Select stamps"
          onPress={selection.startSelection}
        />
      )}
      <IconAction icon={SearchIcon} label="Search" onPress={() => router.navigate("/search")} />
      <IconAction icon={FolderIcon} label="Albums" onPress={() => router.navigate("/albums")} />
    </TitleHeader>
  );
  const emptyState = albumId === null ? <EmptyCollection /> : <EmptyAlbum albumId={albumId} />;

  return (
    <Screen isTab header={header}>
      <AlbumFilterChips albumId={albumId} onChange={setAlbumId} />
      <ReadOnlyNotice />
      <DownloadProgress />
      <StampBrowser albumId={albumId} selection={selection} emptyState={emptyState} />
    </Screen>
  );
}
