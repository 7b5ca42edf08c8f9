import { createContext, useContext } from "react";

/** Provided by StampViewerHost. */
export const StampViewerContext = createContext(null);

/**
 * Returns `openStamps(stampIds, sourceViewRef)`, which shows the stamps in the flip viewer, oldest
 * first. It opens on `stampIds[0]`, which grows out of the view that `sourceViewRef` refers to.
 */
export function useStampViewer() {
  return useContext(StampViewerContext);
}
