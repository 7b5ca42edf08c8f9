import StampIcon from "lucide-react-native/icons/stamp";
import { useStampCreation } from "../../hooks/editor/useStampCreation";
import { useToday } from "../../hooks/useToday";
import ActionButton from "../common/ActionButton";
import EmptyListState from "../Sync/EmptyListState";

export default function EmptyCollection() {
  const makeStamp = useStampCreation();
  const today = useToday();
  return (
    <EmptyListState
      icon={StampIcon}
      title="No stamps yet"
      message="Each stamp you make is numbered and filed here, on its month’s sheet."
    >
      <ActionButton label="Make a stamp" onPress={() => makeStamp({ dayDate: today })} />
    </EmptyListState>
  );
}
