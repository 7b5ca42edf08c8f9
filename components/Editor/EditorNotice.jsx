import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import { navigateBack } from "../Shell/navigation";

/** Replaces the editor when it has nothing to edit; see EmptyState for the props. */
export default function EditorNotice(props) {
  return (
    <Screen header={<BarHeader isCloseButton />}>
      <EmptyState {...props}>
        <ActionButton label="Go back" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
