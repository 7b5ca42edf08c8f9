import { useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";

/**
 * Draws `renderPicture(width, onPhotoLoadEnd)` outside the screen, `widthPx` pixels wide. Once it
 * has reported each of `photoIds`, calls `onCaptured(uri)` with a file in `format`, or `onError`.
 */
export default function OffscreenPicture({
  widthPx,
  format,
  photoIds,
  renderPicture,
  onCaptured,
  onError
}) {
  const { renderer } = useServices();
  const viewRef = useRef(null);
  const [pendingIds, setPendingIds] = useState(photoIds);
  const isReady = pendingIds.length === 0;
  const width = widthPx / PixelRatio.get();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    // The native views are mounted and drawn one frame after React commits them.
    const frame = requestAnimationFrame(() => {
      renderer.captureView(viewRef.current, format).then(onCaptured, onError);
    });
    return () => cancelAnimationFrame(frame);
  }, [format, isReady, onCaptured, onError, renderer]);

  return (
    <View aria-hidden pointerEvents="none" style={[styles.stage, { left: -2 * width, width }]}>
      <View ref={viewRef} collapsable={false}>
        {renderPicture(width, (loadedId) =>
          setPendingIds((ids) => ids.filter((id) => id !== loadedId))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Anchored at the bottom, so that a picture taller than the screen adds nothing to scroll to.
  stage: { position: "absolute", bottom: 0 }
});
