import { useScrollToTop } from "expo-router";
import { useCallback, useRef } from "react";
import { useStampViewer } from "../../contexts/StampViewerContext";
import MonthSheetList from "./MonthSheetList";
import SelectionToolbar from "./SelectionToolbar";

/** Month sheets whose stamps flip on a tap. `selection` comes from `useStampSelection`. */
export default function StampBrowser({ albumId, selection, emptyState }) {
  const { openStamps } = useStampViewer();
  const listRef = useRef(null);
  const { selectedIds, isSelecting, toggleStamp, endSelection } = selection;
  const openStamp = useCallback((stamp, viewRef) => openStamps([stamp.id], viewRef), [openStamps]);
  useScrollToTop(listRef);

  return (
    <>
      <MonthSheetList
        ref={listRef}
        albumId={albumId}
        selectedIds={selectedIds}
        emptyState={emptyState}
        onPressStamp={isSelecting ? toggleStamp : openStamp}
        onLongPressStamp={toggleStamp}
      />
      {isSelecting && <SelectionToolbar stampIds={selectedIds} onFinished={endSelection} />}
    </>
  );
}
