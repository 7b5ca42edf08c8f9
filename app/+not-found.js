import { router } from "expo-router";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import ActionButton from "../components/common/ActionButton";
import EmptyState from "../components/common/EmptyState";
import Screen from "../components/common/Screen";
import { getHomePath } from "../components/Shell/navigation";
import { useSession } from "../contexts/SessionContext";

export default function UnknownLinkScreen() {
  const homePath = getHomePath(useSession());
  return (
    <Screen>
      <EmptyState
        icon={MapPinOffIcon}
        title="Address unknown"
        message="That link doesn’t lead anywhere in Stamplet."
      >
        <ActionButton label="Back to Stamplet" onPress={() => router.dismissTo(homePath)} />
      </EmptyState>
    </Screen>
  );
}
