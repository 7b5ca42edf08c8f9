import StampPickerSheet from "../../components/Canvas/StampPickerSheet";
import { useDialogs } from "../../contexts/DialogContext";

/** Returns `requestStampIds()`, which resolves to the chosen stamps' ids, or to null. */
export function useStampPicker() {
  const { openDialog } = useDialogs();
  return () => openDialog(StampPickerSheet, {}, null);
}
