import { router } from "expo-router";
import PencilIcon from "lucide-react-native/icons/pencil";
import PinIcon from "lucide-react-native/icons/pin";
import ShareIcon from "lucide-react-native/icons/share";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useStampDeletion } from "../../hooks/browse/useStampDeletion";
import { usePictureSharing } from "../../hooks/sharing/usePictureSharing";
import { useWriteGuard } from "../../hooks/useWriteGuard";
import Toolbar from "../common/Toolbar";

export default function ViewerActions({ stamp }) {
  const guardWrite = useWriteGuard();
  const { shareStamp } = usePictureSharing();
  const requestStampDeletion = useStampDeletion();
  const openRoute = (name) => guardWrite(() => router.navigate(`/stamps/${stamp.id}/${name}`));
  const actions = [
    { label: "Edit", icon: PencilIcon, onPress: () => openRoute("edit") },
    { label: "Share", icon: ShareIcon, onPress: () => shareStamp(stamp.id) },
    { label: "Put on a wall", icon: PinIcon, onPress: () => openRoute("put-on-wall") },
    {
      label: "Delete",
      icon: Trash2Icon,
      isDestructive: true,
      onPress: () => requestStampDeletion([stamp.id])
    }
  ];
  return <Toolbar actions={actions} />;
}
