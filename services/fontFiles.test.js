import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { FONTS } from "../constants/theme";
import { readFontBase64 } from "./fontFiles";

test("reads the local copy of a bundled font", async () => {
  const file = new File(Paths.cache, "font.ttf");
  file.write("font");
  const downloadAsync = async () => ({ localUri: file.uri });
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync });

  expect(await readFontBase64(FONTS.serif)).toBe(btoa("font"));
});
