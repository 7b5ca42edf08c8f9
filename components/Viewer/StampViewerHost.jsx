import { usePathname } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { StampViewerContext } from "../../contexts/StampViewerContext";
import CoveredContent from "../common/CoveredContent";
import StampViewer from "./StampViewer";

/**
 * Draws the flip viewer over `children`. It is an overlay and not a native modal, because iOS could
 * not present a dialog or the share sheet while a sibling modal is open. Navigation closes it.
 */
export default function StampViewerHost({ children }) {
  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState(pathname);
  const [stampIds, setStampIds] = useState(null);
  const [sourceFrame, setSourceFrame] = useState(null);

  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    setStampIds(null);
  }

  const closeViewer = useCallback(() => setStampIds(null), []);
  const viewer = useMemo(
    () => ({
      openStamps(requestedIds, sourceViewRef) {
        Keyboard.dismiss();
        setSourceFrame(null);
        setStampIds(requestedIds);
        sourceViewRef.current.measure((_x, _y, width, height, pageX, pageY) =>
          setSourceFrame({ x: pageX, y: pageY, width, height })
        );
      }
    }),
    []
  );

  return (
    <StampViewerContext value={viewer}>
      <CoveredContent isCovered={stampIds !== null}>{children}</CoveredContent>
      {stampIds && (
        <StampViewer stampIds={stampIds} sourceFrame={sourceFrame} onClosed={closeViewer} />
      )}
    </StampViewerContext>
  );
}
