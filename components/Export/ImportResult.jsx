import { router } from "expo-router";
import CheckIcon from "lucide-react-native/icons/check";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import NoticeCard from "../common/NoticeCard";
import { describeImport } from "./archiveMessages";

export default function ImportResult({ summary }) {
  return (
    <EmptyState icon={CheckIcon} title="Import complete" message={describeImport(summary)}>
      {summary.missingPhotoCount > 0 && (
        <NoticeCard
          icon={ImageOffIcon}
          message={`The archive had no photo for ${formatCount(summary.missingPhotoCount, "stamp")}.`}
        />
      )}
      <ActionButton label="See my Collection" onPress={() => router.dismissTo("/collection")} />
    </EmptyState>
  );
}
