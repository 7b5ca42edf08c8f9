import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { archivePicker } from "./archivePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function createPickedFile() {
  const file = new File(Paths.document, "picked.zip");
  file.write(new Uint8Array([10, 11, 12, 13]));
  return file;
}

test("resolves to the URI of the chosen file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "content://diary" }] });

  expect(await archivePicker.pickArchive()).toBe("content://diary");
});

test("resolves to null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await archivePicker.pickArchive()).toBeNull();
});

test("reads a range of the archive", async () => {
  const archive = await archivePicker.openArchive(createPickedFile().uri);

  expect([...(await archive.readBytes(1, 2))]).toEqual([11, 12]);
});

test("deletes its copy when closed", async () => {
  const archive = await archivePicker.openArchive(createPickedFile().uri);

  archive.close();

  expect(new File(Paths.cache, "transfers", "import.zip").exists).toBe(false);
});

test("closes after the system has cleared the cache", async () => {
  const archive = await archivePicker.openArchive(createPickedFile().uri);
  new File(Paths.cache, "transfers", "import.zip").delete();

  expect(() => archive.close()).not.toThrow();
});

test("keeps the user's document on Android, and consumes the picker's copy on iOS", async () => {
  const pickedFile = createPickedFile();

  (await archivePicker.openArchive(pickedFile.uri)).close();

  expect(pickedFile.exists).toBe(Platform.OS === "android");
});
