import { router } from "expo-router";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useWriteGuard } from "../../hooks/useWriteGuard";
import Toolbar from "../common/Toolbar";

export default function ViewerActions({ stamp }) {
  const guardWrite = useWriteGuard();
  const actions = [
    {
      label: "Edit",
      icon: PencilIcon,
      onPress: () => guardWrite(() => router.push(`/stamps/${stamp.id}/edit`))
    }
  ];
  return <Toolbar actions={actions} />;
}
