import { Asset } from "expo-asset";
import html2canvas from "html2canvas";
import { FONT_ASSETS } from "../../constants/fontAssets";
import { FONTS } from "../../constants/theme";
import { encodeBase64 } from "../../utils/base64";

export async function readFontBase64(fontName) {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[fontName]).uri);
  return encodeBase64(new Uint8Array(await response.arrayBuffer()));
}

// html2canvas draws each SVG as a separate image, which cannot use the page's fonts.
async function embedPostmarkFonts(element) {
  const fontFaces = await Promise.all(
    [FONTS.serif, FONTS.bold].map(
      async (name) =>
        `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${await readFontBase64(name)}); }`
    )
  );
  for (const definitions of element.querySelectorAll("svg:has(text) defs")) {
    const style = element.ownerDocument.createElementNS(definitions.namespaceURI, "style");
    style.textContent = fontFaces.join("");
    definitions.append(style);
  }
}

export const renderer = {
  // react-native-view-shot's web build also uses html2canvas, but always on a white background.
  async captureView(element, format) {
    const canvas = await html2canvas(element, {
      backgroundColor: null,
      logging: false,
      onclone: (clonedDocument, clonedElement) => embedPostmarkFonts(clonedElement)
    });
    const mimeType = format === "png" ? "image/png" : "image/jpeg";
    return URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve, mimeType)));
  },
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: "text/html" }))
};
