import PlusIcon from "lucide-react-native/icons/plus";
import { useState } from "react";
import { listAlbums } from "../../db/albums";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

export default function AlbumChooser({ albumId, onChange }) {
  const albums = useLiveQuery(listAlbums) ?? [];
  const { requestCreation: requestNewAlbum } = useNamedRecordActions("album");
  // The stamp's own album, or the one just created, comes first so that it is visible.
  const [leadingAlbumId, setLeadingAlbumId] = useState(albumId);
  const orderedAlbums = [
    ...albums.filter((album) => album.id === leadingAlbumId),
    ...albums.filter((album) => album.id !== leadingAlbumId)
  ];

  async function addAlbum() {
    const newAlbumId = await requestNewAlbum();
    if (newAlbumId) {
      setLeadingAlbumId(newAlbumId);
      onChange(newAlbumId);
    }
  }

  return (
    <ChipRow key={leadingAlbumId}>
      <Chip label="No album" isSelected={albumId === null} onPress={() => onChange(null)} />
      {orderedAlbums.map((album) => (
        <Chip
          key={album.id}
          label={album.name}
          isSelected={album.id === albumId}
          onPress={() => onChange(album.id)}
        />
      ))}
      <Chip label="New album" icon={PlusIcon} onPress={addAlbum} />
    </ChipRow>
  );
}
