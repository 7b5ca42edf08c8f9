import { memo } from "react";
import { POSTMARK_CENTER_RATIO, POSTMARK_SIZE_RATIO } from "../../utils/stampGeometry";
import Postmark from "./Postmark";

const MIN_STAMP_SIZE_FOR_WAVES = 170;

/** The postmark in its position over the lower right corner of a stamp of `stampSize`. */
function StampPostmark({ dayDate, city, stampSize }) {
  const size = stampSize * POSTMARK_SIZE_RATIO;
  const offset = stampSize * POSTMARK_CENTER_RATIO - size / 2;
  return (
    <Postmark
      dayDate={dayDate}
      city={city}
      size={size}
      hasWaves={stampSize >= MIN_STAMP_SIZE_FOR_WAVES}
      style={{ position: "absolute", left: offset, top: offset }}
    />
  );
}

export default memo(StampPostmark);
