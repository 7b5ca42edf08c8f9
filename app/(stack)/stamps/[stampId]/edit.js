import { useLocalSearchParams } from "expo-router";
import StampIcon from "lucide-react-native/icons/stamp";
import LoadingState from "../../../../components/common/LoadingState";
import Screen from "../../../../components/common/Screen";
import EditorNotice from "../../../../components/Editor/EditorNotice";
import SavedStampEditor from "../../../../components/Editor/SavedStampEditor";
import BarHeader from "../../../../components/Header/BarHeader";
import { getStamp } from "../../../../db/stampQueries";
import { useLiveQuery } from "../../../../hooks/useLiveQuery";

export default function EditStampScreen() {
  const { stampId } = useLocalSearchParams();
  const stamp = useLiveQuery(getStamp, stampId);

  if (stamp === undefined) {
    return (
      <Screen header={<BarHeader isCloseButton />}>
        <LoadingState />
      </Screen>
    );
  }
  if (stamp === null) {
    return (
      <EditorNotice
        icon={StampIcon}
        title="This stamp is gone"
        message="It may have been deleted on another device. Look for it in Recently deleted."
      />
    );
  }
  return <SavedStampEditor stamp={stamp} />;
}
