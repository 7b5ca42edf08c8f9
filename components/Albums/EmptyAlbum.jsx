import FolderOpenIcon from "lucide-react-native/icons/folder-open";
import { useDatabase } from "../../contexts/DatabaseContext";
import { updateStamps } from "../../db/stamps";
import { useStampPicker } from "../../hooks/browse/useStampPicker";
import { useWriteGuard } from "../../hooks/useWriteGuard";
import ActionButton from "../common/ActionButton";
import EmptyListState from "../Sync/EmptyListState";

export default function EmptyAlbum({ albumId }) {
  const database = useDatabase();
  const guardWrite = useWriteGuard();
  const requestStampIds = useStampPicker();

  async function addStamps() {
    const stampIds = await requestStampIds();
    if (stampIds !== null) {
      await updateStamps(database, stampIds, { albumId });
    }
  }

  return (
    <EmptyListState
      icon={FolderOpenIcon}
      title="Nothing in this album yet"
      message="Move stamps here from your Collection, or choose this album when you make one."
    >
      <ActionButton label="Choose stamps" onPress={() => guardWrite(addStamps)} />
    </EmptyListState>
  );
}
