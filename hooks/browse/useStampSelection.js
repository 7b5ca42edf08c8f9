import { useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { toggleSelectedId } from "../../utils/selection";
import { useHardwareBack } from "../useHardwareBack";

/** Multi-select state. `selectedIds` is null outside selection mode, which Android's Back ends. */
export function useStampSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isFocused = useIsFocused();
  const isSelecting = selectedIds !== null;

  const startSelection = useCallback(() => setSelectedIds([]), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleStamp = useCallback(
    ({ id }) => setSelectedIds((ids) => toggleSelectedId(ids ?? [], id)),
    []
  );
  useHardwareBack(isSelecting && isFocused, endSelection);

  return { selectedIds, isSelecting, startSelection, endSelection, toggleStamp };
}
