import { useScrollToTop } from "expo-router";
import { useCallback, useRef } from "react";
import { useStampViewer } from "../../contexts/StampViewerContext";
import { usePrinting } from "../../hooks/sharing/usePrinting";
import MonthSheetList from "./MonthSheetList";
import SelectionToolbar from "./SelectionToolbar";

/** Month sheets whose stamps flip on a tap. `selection` comes from `useStampSelection`. */
export default function StampBrowser({ albumId, selection, emptyState }) {
  const { openStamps } = useStampViewer();
  const { printMonth } = usePrinting();
  const listRef = useRef(null);
  const { selectedIds, isSelecting, toggleStamp, endSelection } = selection;
  const openStamp = useCallback((stamp, viewRef) => openStamps([stamp.id], viewRef), [openStamps]);
  useScrollToTop(listRef);

  // A printed sheet holds the whole month, which is not what an album's sheet shows.
  const isPrintable = albumId === null && !isSelecting;
  return (
    <>
      <MonthSheetList
        ref={listRef}
        albumId={albumId}
        selectedIds={selectedIds}
        emptyState={emptyState}
        onPressStamp={isSelecting ? toggleStamp : openStamp}
        onLongPressStamp={toggleStamp}
        onPrintMonth={isPrintable ? printMonth : undefined}
      />
      {isSelecting && <SelectionToolbar stampIds={selectedIds} onFinished={endSelection} />}
    </>
  );
}
