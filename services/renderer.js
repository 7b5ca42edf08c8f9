import { printToFileAsync } from "expo-print";
import { captureRef } from "react-native-view-shot";

const JPEG_QUALITY = 0.92;

/** Each function resolves to the URI of a temporary file. */
export const renderer = {
  /** Captures `view` at the screen's pixel ratio. `format` is "png" (transparent) or "jpg". */
  async captureView(view, format) {
    // The default iOS method returns a blank image for a large view, without an error.
    const pathOrUri = await captureRef(view, {
      format,
      quality: JPEG_QUALITY,
      useRenderInContext: true
    });
    // iOS returns a path, and Android a URI.
    return pathOrUri.startsWith("/") ? `file://${pathOrUri}` : pathOrUri;
  },

  /** `paperSize` is { width, height } in points. Neither platform adds margins. */
  async createPdf(html, paperSize) {
    // Android otherwise scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
    return uri;
  }
};
