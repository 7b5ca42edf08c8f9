import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import SignatureMark from "../Signature/SignatureMark";
import StampFace from "../Stamp/StampFace";
import PageText from "./PageText";

// Below this side in points, a postmark is illegible.
const MIN_STAMP_SIZE_FOR_POSTMARK = 48;

/**
 * Draws a stamp, caption or signature, centered in a parent that applies the element's pose. The
 * content is drawn at its final size and `element.scale` is divided out, so that it stays sharp.
 */
export default function ElementContent({
  element,
  widthRatio,
  canvasWidth,
  signatureStrokes,
  onTextMeasure,
  onPhotoLoadEnd
}) {
  const { kind, scale } = element;
  if (kind === "text") {
    return <PageText text={element.text} canvasWidth={canvasWidth} onMeasure={onTextMeasure} />;
  }
  const width = widthRatio * canvasWidth * scale;
  return (
    <View style={[styles.content, { transform: [{ scale: 1 / scale }] }]}>
      {kind === "stamp" && (
        <StampFace
          stamp={element.stamp}
          size={width}
          hasPostmark={width >= MIN_STAMP_SIZE_FOR_POSTMARK}
          onLoadEnd={onPhotoLoadEnd}
        />
      )}
      {kind === "signature" && signatureStrokes && (
        <SignatureMark strokes={signatureStrokes} width={width} color={PAPER_COLORS.ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute" }
});
