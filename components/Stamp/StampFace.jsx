import StampFrame from "./StampFrame";
import StampPhoto from "./StampPhoto";

/**
 * The front of a stored stamp (a row of `selectStamps`), at any size. It is decorative: the control
 * around it carries the accessibility label.
 */
export default function StampFace({ stamp, size, hasPostmark = true, onLoadEnd, style }) {
  const postmark = hasPostmark ? { dayDate: stamp.dayDate, city: stamp.postmarkCity } : null;
  return (
    <StampFrame size={size} postmark={postmark} style={style}>
      <StampPhoto stamp={stamp} size={size} onLoadEnd={onLoadEnd} />
    </StampFrame>
  );
}
