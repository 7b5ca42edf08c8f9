import { buildFileName } from "./fileNames";

test.each([
  ["Spring, so far", "Spring, so far.jpg"],
  ["海辺 🐕", "海辺 🐕.jpg"],
  ["../50% off: a/b?", "50 off a b.jpg"],
  ["...", "Stamplet.jpg"]
])("names the file of %s %s", (title, expectedFileName) => {
  expect(buildFileName(title, "jpg")).toBe(expectedFileName);
});

test("keeps a long title within 255 bytes", () => {
  expect(Buffer.byteLength(buildFileName("👨‍👩‍👧‍👦".repeat(60), "pdf"))).toBeLessThanOrEqual(255);
});
