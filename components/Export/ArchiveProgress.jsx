import PackageIcon from "lucide-react-native/icons/package";
import PackageOpenIcon from "lucide-react-native/icons/package-open";
import { StyleSheet } from "react-native";
import { formatNumber } from "../../utils/numbers";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import EmptyState from "../common/EmptyState";
import ProgressBar from "../common/ProgressBar";

const PRESENTATIONS = {
  export: { icon: PackageIcon, title: "Packing your diary" },
  import: { icon: PackageOpenIcon, title: "Unpacking your archive" }
};

/** `transfer.progress` is { completedCount, totalCount }, or null before the first photo. */
export default function ArchiveProgress({ transfer, onCancel }) {
  const { direction, progress, isCancelling } = transfer;
  const { icon, title } = PRESENTATIONS[direction];
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  return (
    <EmptyState icon={icon} title={title} message="Keep Stamplet open until it’s done.">
      <ProgressBar label={title} completedCount={completedCount} totalCount={totalCount} />
      <AppText variant="detail" color="textMuted" style={styles.count}>
        {progress
          ? `${formatNumber(completedCount)} of ${formatCount(totalCount, "photo")}`
          : "Getting ready…"}
      </AppText>
      <ActionButton label="Cancel" variant="secondary" isBusy={isCancelling} onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  count: { marginBottom: 14, textAlign: "center", fontVariant: ["tabular-nums"] }
});
