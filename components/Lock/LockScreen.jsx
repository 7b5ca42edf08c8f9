import { StatusBar } from "expo-status-bar";
import LockKeyholeIcon from "lucide-react-native/icons/lock-keyhole";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";

/** Without `onUnlock` it only covers the diary. */
export default function LockScreen({ onUnlock }) {
  return (
    <Screen>
      {/* Overrides the light style of an overlay that is open underneath. */}
      <StatusBar style="auto" />
      <EmptyState
        icon={LockKeyholeIcon}
        title={onUnlock ? "Your diary is locked" : "Stamplet"}
        message="For your eyes only."
      >
        {onUnlock && <ActionButton label="Unlock" onPress={onUnlock} />}
      </EmptyState>
    </Screen>
  );
}
