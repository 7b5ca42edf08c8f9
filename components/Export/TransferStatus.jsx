import PackageXIcon from "lucide-react-native/icons/package-x";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import { describeArchiveError } from "./archiveMessages";
import ArchiveProgress from "./ArchiveProgress";
import ExportResult from "./ExportResult";
import ImportResult from "./ImportResult";

const FAILURE_TITLES = { export: "We couldn’t export", import: "Nothing was imported" };
const RETRY_LABELS = { export: "Try again", import: "Choose a file" };

/** Shows a `transfer` of `useArchiveTransfer`, from its start to its outcome. */
export default function TransferStatus({ transfer, onRetry, onClose }) {
  const { direction, result, error } = transfer;
  const announcement = error ? FAILURE_TITLES[direction] : result && "Finished";

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  if (error) {
    return (
      <EmptyState
        icon={PackageXIcon}
        title={FAILURE_TITLES[direction]}
        message={describeArchiveError(error)}
      >
        <ActionButton label={RETRY_LABELS[direction]} onPress={onRetry} />
        <ActionButton label="Not now" variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }
  if (!result) {
    return <ArchiveProgress transfer={transfer} onCancel={onClose} />;
  }
  return direction === "export" ? (
    <ExportResult archive={result} onDone={onClose} />
  ) : (
    <ImportResult summary={result} />
  );
}
