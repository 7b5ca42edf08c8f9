import { unzipSync } from "fflate";
import { deleteStamps, purgeStamps, updateStamps } from "../db/stamps";
import {
  createFullDiary,
  exportArchive,
  getPhotoPath,
  importArchive,
  readArchiveText
} from "../test/helpers/archives";
import { createTestDiary } from "../test/helpers/diary";
import { exportDiary } from "./exportDiary";

let diary;
beforeEach(async () => {
  diary = await createFullDiary();
});

const runExport = (options) => exportDiary(diary.services, diary.database, options);
const listTemporaryFiles = () => [...diary.services.photoStorage.temporaryFiles.keys()];

test("names each photo after its day", async () => {
  expect(Object.keys(unzipSync(await exportArchive(diary)))).toEqual([
    "diary.json",
    "index.html",
    "photos/2027/2027-03-14.jpg",
    "photos/2027/2027-03-14_2.jpg"
  ]);
});

test("keeps the photos of Recently deleted in their own directory", async () => {
  await deleteStamps(diary.database, [diary.stampIds[0]]);

  const paths = Object.keys(unzipSync(await exportArchive(diary)));

  expect(paths).toContain("photos/recently-deleted/2027-03-14.jpg");
});

test("omits a purged stamp", async () => {
  await deleteStamps(diary.database, [diary.stampIds[0]]);
  await purgeStamps(diary.database, [diary.stampIds[0]]);

  const manifestText = readArchiveText(await exportArchive(diary), "diary.json");

  expect(manifestText).not.toContain(diary.stampIds[0]);
});

test("writes a valid manifest for an empty diary", async () => {
  const archive = await exportArchive(await createTestDiary());

  expect(JSON.parse(readArchiveText(archive, "diary.json"))).toEqual({
    format: "stamplet-diary",
    version: 1,
    exportedAt: "2027-03-14T10:00:00.000Z",
    photos: {},
    records: []
  });
});

test("reports the day of a photo that is not on the device", async () => {
  await diary.services.photoStorage.deleteFile(getPhotoPath(diary, diary.stampIds[0]));

  expect(await runExport()).toMatchObject({ photoCount: 1, missingPhotoDates: ["2027-03-14"] });
});

test("reports the day of a photo that is erased during the export", async () => {
  const onProgress = () =>
    diary.services.photoStorage.deleteFile(getPhotoPath(diary, diary.stampIds[1]));

  const result = await runExport({ onProgress });

  expect(result).toMatchObject({ photoCount: 1, missingPhotoDates: ["2027-03-14"] });
});

describe("with a corrupt photo on the device", () => {
  beforeEach(() =>
    diary.services.photoStorage.writeBytes(getPhotoPath(diary, diary.stampIds[0]), Buffer.alloc(0))
  );

  test("reports its day", async () => {
    expect(await runExport()).toMatchObject({ photoCount: 1, missingPhotoDates: ["2027-03-14"] });
  });

  test("writes an archive that import accepts", async () => {
    const summary = await importArchive(await createTestDiary(), await exportArchive(diary));

    expect(summary).toMatchObject({ addedStampCount: 2, addedPhotoCount: 1 });
  });
});

test("writes each photo before it reads the next", async () => {
  const { photoStorage, sharing } = diary.services;
  const { readBytes } = photoStorage;
  const { createFile } = sharing;
  let operations = "";
  photoStorage.readBytes = (path) => {
    operations += "read ";
    return readBytes(path);
  };
  sharing.createFile = (fileName) => ({
    ...createFile(fileName),
    writeBytes: () => (operations += "write ")
  });

  await runExport();

  expect(operations).toMatch(/read (write )+read (write )+$/);
});

test("reports progress before each photo", async () => {
  const onProgress = jest.fn();

  await runExport({ onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 }
  ]);
});

test("leaves no file when cancelled", async () => {
  const controller = new AbortController();

  const exporting = runExport({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(exporting).rejects.toMatchObject({ code: "cancelled" });
  expect(listTemporaryFiles()).toEqual([]);
});

test("leaves no file when a write fails", async () => {
  const { sharing } = diary.services;
  const { createFile } = sharing;
  sharing.createFile = (fileName) => ({
    ...createFile(fileName),
    writeBytes() {
      throw new Error("disk full");
    }
  });

  await expect(runExport()).rejects.toThrow("disk full");

  expect(listTemporaryFiles()).toEqual([]);
});

test("refuses more than 4 GB before creating a file", async () => {
  diary.services.photoStorage.getFileSize = async () => 2 ** 31;
  const createFile = jest.spyOn(diary.services.sharing, "createFile");

  await expect(runExport()).rejects.toMatchObject({ code: "diary_too_large" });

  expect(createFile).not.toHaveBeenCalled();
});

test("refuses more than 65,535 entries", async () => {
  await diary.database.write(({ execute }) =>
    execute(
      `WITH RECURSIVE copies (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copies LIMIT 65532)
       INSERT INTO stamps (id, updated_at, sync_state, day_date, photo_local_uri)
       SELECT number, 0, 'synced', '2027-01-01', ? FROM copies`,
      [getPhotoPath(diary, diary.stampIds[0])]
    )
  );

  await expect(runExport()).rejects.toThrow("entry count must be at most 65535, got 65536");
});

test("refuses an archive that does not fit on the device", async () => {
  diary.services.sharing.getFreeBytes.mockResolvedValue(1000);

  await expect(runExport()).rejects.toMatchObject({ code: "insufficient_space" });
});

describe("index.html", () => {
  const exportPage = async () => readArchiveText(await exportArchive(diary), "index.html");

  test.each(["March 2027", "海辺の散歩 🐕", "Walks", "Spring", "Lisbon weekend", "Low tide"])(
    "shows %s",
    async (text) => {
      expect(await exportPage()).toContain(`>${text}<`);
    }
  );

  test("needs no script and no network", async () => {
    expect(await exportPage()).not.toMatch(/<script|https?:/);
  });

  test("keeps markup in a caption as text", async () => {
    await updateStamps(diary.database, diary.stampIds, { caption: '"><b>bold</b>' });

    const html = await exportPage();

    expect(html).toContain("&quot;&gt;&lt;b&gt;bold&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });
});
