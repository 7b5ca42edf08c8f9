import { View } from "react-native";
import { buildPoseTransform, getElementSize } from "../../utils/canvas/canvasGeometry";
import ElementContent from "./ElementContent";
import { buildElementBoxStyle } from "./elementStyles";

/** Draws `elements` in their stored poses, without gestures. */
export default function StaticElements({
  elements,
  canvas,
  width,
  stampRatio,
  signatureStrokes,
  onPhotoLoadEnd
}) {
  return elements.map((element) => {
    const size = getElementSize(element.kind, stampRatio);
    const transform = buildPoseTransform(element, width, width / canvas.aspectRatio);
    return (
      <View key={element.id} aria-hidden style={[buildElementBoxStyle(size, width), { transform }]}>
        <ElementContent
          element={element}
          widthRatio={size.width}
          canvasWidth={width}
          signatureStrokes={signatureStrokes}
          onPhotoLoadEnd={onPhotoLoadEnd && (() => onPhotoLoadEnd(element.id))}
        />
      </View>
    );
  });
}
