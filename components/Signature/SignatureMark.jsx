import { useMemo } from "react";
import Svg, { Path } from "react-native-svg";
import { fitSignature, SIGNATURE_ASPECT_RATIO } from "../../utils/signaturePath";

/** A saved signature, centered in a box of `width` by `width / SIGNATURE_ASPECT_RATIO`. */
export default function SignatureMark({ strokes, width, color }) {
  const { path, viewBox, strokeWidth } = useMemo(() => fitSignature(strokes), [strokes]);
  return (
    <Svg aria-hidden width={width} height={width / SIGNATURE_ASPECT_RATIO} viewBox={viewBox}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
