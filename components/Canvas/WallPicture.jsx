import { calculateWallStampRatio, WALL_CANVAS } from "../../utils/canvas/canvasGeometry";
import StaticElements from "./StaticElements";
import WallSurface from "./WallSurface";

/** A wall at any `width`. `onPhotoLoadEnd(itemId)` runs as each local photo finishes loading. */
export default function WallPicture({ items, width, onPhotoLoadEnd, style }) {
  return (
    <WallSurface width={width} style={style}>
      <StaticElements
        elements={items}
        canvas={WALL_CANVAS}
        width={width}
        stampRatio={calculateWallStampRatio(items.length)}
        onPhotoLoadEnd={onPhotoLoadEnd}
      />
    </WallSurface>
  );
}
