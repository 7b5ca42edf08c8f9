import Screen from "../../components/common/Screen";
import ArchiveChoices from "../../components/Export/ArchiveChoices";
import TransferStatus from "../../components/Export/TransferStatus";
import BarHeader from "../../components/Header/BarHeader";
import { useArchiveTransfer } from "../../hooks/sharing/useArchiveTransfer";

export default function ExportScreen() {
  const { transfer, startExport, startImport, closeTransfer } = useArchiveTransfer();
  return (
    <Screen header={<BarHeader title="Export and import" />}>
      {transfer ? (
        <TransferStatus
          transfer={transfer}
          onRetry={transfer.direction === "export" ? startExport : startImport}
          onClose={closeTransfer}
        />
      ) : (
        <ArchiveChoices onExport={startExport} onImport={startImport} />
      )}
    </Screen>
  );
}
