import { PAGE_CANVAS, PAGE_STAMP_RATIO } from "../../utils/canvas/canvasGeometry";
import PageSurface from "./PageSurface";
import StaticElements from "./StaticElements";

/** A page at any `width`. `onPhotoLoadEnd(elementId)` runs as each local photo finishes loading. */
export default function PagePicture({ elements, signatureStrokes, width, onPhotoLoadEnd, style }) {
  return (
    <PageSurface width={width} style={style}>
      <StaticElements
        elements={elements}
        canvas={PAGE_CANVAS}
        width={width}
        stampRatio={PAGE_STAMP_RATIO}
        signatureStrokes={signatureStrokes}
        onPhotoLoadEnd={onPhotoLoadEnd}
      />
    </PageSurface>
  );
}
