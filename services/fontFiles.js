import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { FONT_ASSETS } from "../constants/fontAssets";

/** Resolves to the content of a bundled font. `fontName` is a value of FONTS. */
export async function readFontBase64(fontName) {
  const { localUri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
  return new File(localUri).base64();
}
