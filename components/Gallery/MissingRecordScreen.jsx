import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import LoadingState from "../common/LoadingState";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import { navigateBack } from "../Shell/navigation";

/** Stands in for a wall or scrapbook that is still loading, or that no longer exists. */
export default function MissingRecordScreen({ type, icon, isLoading }) {
  return (
    <Screen header={<BarHeader />}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={icon}
          title={`This ${type} is gone`}
          message="It may have been deleted on another device. Its stamps are still in your Collection."
        >
          <ActionButton label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
