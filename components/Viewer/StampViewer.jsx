import { useEffect } from "react";
import { listStampsByIds } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import ViewerOverlay from "./ViewerOverlay";

/** Follows edits to the stamps, and closes when the last of them has been deleted. */
export default function StampViewer({ stampIds, sourceFrame, onClosed }) {
  const stamps = useLiveQuery(listStampsByIds, stampIds);
  const isEmpty = stamps?.length === 0;

  useEffect(() => {
    if (isEmpty) {
      onClosed();
    }
  }, [isEmpty, onClosed]);

  if (!stamps || isEmpty) {
    return null;
  }
  return (
    <ViewerOverlay
      stamps={stamps}
      initialIndex={Math.max(
        0,
        stamps.findIndex(({ id }) => id === stampIds[0])
      )}
      sourceFrame={sourceFrame}
      onClosed={onClosed}
    />
  );
}
