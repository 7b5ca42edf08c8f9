import { printToFileAsync } from "expo-print";
import { captureRef } from "react-native-view-shot";
import { renderer } from "./renderer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

test.each([
  ["/private/tmp/capture.png", "file:///private/tmp/capture.png"],
  ["file:///data/cache/capture.png", "file:///data/cache/capture.png"]
])("returns the capture at %s as a file URI", async (location, expectedUri) => {
  captureRef.mockResolvedValue(location);

  expect(await renderer.captureView({}, "png")).toBe(expectedUri);
});

test("prints at the given paper size, whatever the phone's font size", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///sheet.pdf" });

  await renderer.createPdf("<p>", { width: 595, height: 842 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    textZoom: 100
  });
});
