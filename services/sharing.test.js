import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function writeFile(fileName, ...chunks) {
  const writer = sharing.createFile(fileName);
  chunks.forEach((chunk) => writer.writeBytes(new Uint8Array(chunk)));
  return new File(writer.finish());
}

test("appends each chunk to the file", async () => {
  const file = writeFile("diary.zip", [1, 2], [3]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

test("replaces a longer file of the same name", async () => {
  writeFile("diary.zip", [1, 2, 3]);

  expect([...(await writeFile("diary.zip", [4]).bytes())]).toEqual([4]);
});

test("deletes a discarded file", () => {
  sharing.createFile("partial.zip").discard();

  expect(new File(Paths.cache, "transfers", "partial.zip").exists).toBe(false);
});

test("moves a temporary file to the name that people see", async () => {
  const temporaryFile = new File(Paths.cache, "capture.tmp");
  temporaryFile.write("picture");

  const uri = await sharing.importFile(temporaryFile.uri, "Spring.jpg");

  expect(new File(uri)).toMatchObject({ name: "Spring.jpg", exists: true });
  expect(new File(Paths.cache, "capture.tmp").exists).toBe(false);
});

test("passes the MIME type that Android needs to the share sheet", async () => {
  await sharing.shareFile("file:///diary.zip", "application/zip");

  expect(shareAsync).toHaveBeenCalledWith("file:///diary.zip", { mimeType: "application/zip" });
});

test("keeps a released file only on Android", async () => {
  const file = writeFile("wall.jpg", [1]);

  await sharing.releaseFile(file.uri);

  expect(file.exists).toBe(Platform.OS === "android");
});

test("deletes only the files older than the given instant", async () => {
  const olderFile = writeFile("older.jpg", [1]);
  const newerFile = writeFile("newer.jpg", [1]);

  await sharing.deleteFilesBefore(newerFile.lastModified);

  expect([olderFile.exists, newerFile.exists]).toEqual([false, true]);
});
