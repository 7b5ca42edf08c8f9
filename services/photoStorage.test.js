import { Directory, File, Paths } from "expo-file-system";
import { photoStorage } from "./photoStorage";

const PATH = "diaries/first-user/photos/stamp.jpg";

const writePhoto = (path, bytes) => photoStorage.writeBytes(path, new Uint8Array(bytes));
const readPhoto = async (path) => [...(await photoStorage.readBytes(path))];

function createTemporaryFile(bytes) {
  const file = new File(Paths.cache, "download.jpg");
  file.write(new Uint8Array(bytes));
  return file.uri;
}

afterEach(() => photoStorage.deleteDirectory("diaries"));

test("resolves a path inside the document directory", () => {
  expect(photoStorage.resolveUri(PATH)).toBe(new File(Paths.document, PATH).uri);
});

test("creates the missing directories of a new file", async () => {
  await writePhoto(PATH, [1, 2, 3]);

  expect(await readPhoto(PATH)).toEqual([1, 2, 3]);
});

test("keeps the stored file when a write is interrupted", async () => {
  await writePhoto(PATH, [1, 2, 3]);
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function writeFirstByte(bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error("disk full");
  });

  await expect(writePhoto(PATH, [4, 5, 6])).rejects.toThrow("disk full");

  expect(await readPhoto(PATH)).toEqual([1, 2, 3]);
});

test("returns the size of a file in bytes", async () => {
  await writePhoto(PATH, [1, 2, 3]);

  expect(await photoStorage.getFileSize(PATH)).toBe(3);
});

test("replaces a stored file with an imported one", async () => {
  await writePhoto(PATH, [1, 2, 3]);

  await photoStorage.importFile(createTemporaryFile([4]), PATH);

  expect(await readPhoto(PATH)).toEqual([4]);
});

test("leaves no temporary file after an import", async () => {
  const uri = createTemporaryFile([4]);

  await photoStorage.importFile(uri, PATH);

  expect(new File(uri).exists).toBe(false);
});

test("deletes a file", async () => {
  await writePhoto(PATH, [1]);

  await photoStorage.deleteFile(PATH);

  expect(await photoStorage.hasFile(PATH)).toBe(false);
});

test("ignores the deletion of a missing file", async () => {
  await expect(photoStorage.deleteFile(PATH)).resolves.toBeUndefined();
});

test("deletes the files of one diary only", async () => {
  const otherPath = "diaries/second-user/photos/stamp.jpg";
  await writePhoto(PATH, [1]);
  await writePhoto(otherPath, [2]);

  await photoStorage.deleteDirectory("diaries/first-user");

  expect(await photoStorage.hasFile(PATH)).toBe(false);
  expect(await photoStorage.hasFile(otherPath)).toBe(true);
});

test("deletes a temporary file by its URI", async () => {
  const uri = createTemporaryFile([4]);

  await photoStorage.deleteTemporaryFile(uri);

  expect(new File(uri).exists).toBe(false);
});

describe("deleting temporary photos", () => {
  function createCacheFile(directoryName, fileName) {
    const file = new File(Paths.cache, directoryName, fileName);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  test.each(["ImagePicker", "ImageManipulator"])(
    "deletes only the files in %s that are older than the given instant",
    async (directoryName) => {
      const olderFile = createCacheFile(directoryName, "older.jpg");
      const newerFile = createCacheFile(directoryName, "newer.jpg");

      await photoStorage.deleteTemporaryPhotosBefore(newerFile.lastModified);

      expect([olderFile.exists, newerFile.exists]).toEqual([false, true]);
    }
  );

  test.each(["transfers", "downloads"])("keeps the files in %s", async (directoryName) => {
    const file = createCacheFile(directoryName, "in-progress.jpg");

    await photoStorage.deleteTemporaryPhotosBefore(Infinity);

    expect(file.exists).toBe(true);
  });

  test("ignores a directory that the system has removed", async () => {
    createCacheFile("ImagePicker", "photo.jpg");
    new Directory(Paths.cache, "ImagePicker").delete();

    await expect(photoStorage.deleteTemporaryPhotosBefore(Infinity)).resolves.toBeUndefined();
  });
});
