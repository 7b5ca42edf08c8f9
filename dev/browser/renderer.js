// react-native-view-shot's web build misplaces SVG and has no transparency, so a view is captured
// by drawing a self-contained copy of it inside an SVG image.
import { Asset } from "expo-asset";
import { FONT_ASSETS } from "../../constants/fontAssets";
import { FONTS } from "../../constants/theme";
import { encodeBase64 } from "../../utils/base64";

async function fetchBase64(url) {
  return encodeBase64(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

export function readFontBase64(fontName) {
  return fetchBase64(Asset.fromModule(FONT_ASSETS[fontName]).uri);
}

/** A browser never loads a lazy image that lies left of the screen, and a phone does. */
export function loadOffscreenImages() {
  new MutationObserver(() => {
    [...document.querySelectorAll("img[loading=lazy]")]
      .filter((image) => !image.complete)
      .filter((image) => image.getBoundingClientRect().right < 0)
      .forEach((image) => image.setAttribute("loading", "eager"));
  }).observe(document.body, { childList: true, subtree: true });
}

async function buildStyleElement() {
  const fontFaces = await Promise.all(
    [FONTS.serif, FONTS.bold].map(
      async (name) =>
        `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${await readFontBase64(name)}); }`
    )
  );
  const rules = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .map((rule) => rule.cssText);
  const style = document.createElement("style");
  style.textContent = [...fontFaces, ...rules].join("\n");
  return style;
}

async function convertToImage(element) {
  const { offsetWidth: width, offsetHeight: height } = element;
  const copy = element.cloneNode(true);
  copy.append(await buildStyleElement());
  for (const photo of copy.querySelectorAll("img")) {
    photo.src = `data:image/jpeg;base64,${await fetchBase64(photo.src)}`;
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(copy)}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

export const renderer = {
  async captureView(element, format) {
    const image = await convertToImage(element);
    const canvas = document.createElement("canvas");
    canvas.width = image.width * devicePixelRatio;
    canvas.height = image.height * devicePixelRatio;
    canvas.getContext("2d").drawImage(image, 0, 0, canvas.width, canvas.height);
    const mimeType = format === "png" ? "image/png" : "image/jpeg";
    return URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve, mimeType)));
  },
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: "text/html" }))
};
