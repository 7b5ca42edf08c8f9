import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { strToU8 } from "fflate";
import { listDiaryRecords } from "../db/mergeRecords";
import { getStamp } from "../db/stampQueries";
import { deleteStamps, purgeStamps, updateStamps } from "../db/stamps";
import { listWallItems } from "../db/walls";
import {
  buildTestJpeg,
  createFullDiary,
  editArchive,
  editManifest,
  exportArchive,
  getPhotoPath,
  importArchive
} from "../test/helpers/archives";
import { createTestDiary } from "../test/helpers/diary";
import { drawQuadrants, encodeJpegWithGps } from "../test/helpers/images";

const FIRST_PHOTO_PATH = "photos/2027/2027-03-14.jpg";

let source;
let target;
let archive;
beforeEach(async () => {
  source = await createFullDiary();
  target = await createTestDiary();
  archive = await exportArchive(source);
});

async function readPhoto(diary, stampId) {
  return Buffer.from(await diary.services.photoStorage.readBytes(getPhotoPath(diary, stampId)));
}

function removeFirstPhoto() {
  return editArchive(archive, (files) => delete files[FIRST_PHOTO_PATH]);
}

function replaceFirstPhoto(bytes) {
  return editArchive(archive, (files) => Object.assign(files, { [FIRST_PHOTO_PATH]: bytes }));
}

function renameEntries(renamePath) {
  return editArchive(archive, (files) => {
    for (const [entryPath, bytes] of Object.entries(files)) {
      delete files[entryPath];
      files[renamePath(entryPath)] = bytes;
    }
  });
}

function zipWithInfoZip(...options) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-archive-"));
  try {
    fs.writeFileSync(path.join(directory, "original.zip"), archive);
    execFileSync("unzip", ["-q", "original.zip", "-d", "My diary"], { cwd: directory });
    execFileSync("zip", ["-qr", ...options, "copy.zip", "My diary"], { cwd: directory });
    return fs.readFileSync(path.join(directory, "copy.zip"));
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

test("reproduces every record in another account", async () => {
  await importArchive(target, archive);

  const expectedRecords = (await listDiaryRecords(source.database)).map((record) =>
    record.type === "signature" ? { ...record, id: target.user.id } : record
  );
  expect(await listDiaryRecords(target.database)).toEqual(expectedRecords);
});

test("stores each photo byte for byte", async () => {
  await importArchive(target, archive);

  for (const stampId of source.stampIds) {
    expect(await readPhoto(target, stampId)).toEqual(await readPhoto(source, stampId));
  }
});

test("gives each stamp a thumbnail", async () => {
  await importArchive(target, archive);

  const { thumbnailLocalUri } = await getStamp(target.database, source.stampIds[0]);
  expect(await target.services.photoStorage.hasFile(thumbnailLocalUri)).toBe(true);
});

test("drops remote photo keys", async () => {
  const archiveWithKey = editManifest(archive, ({ records }) => {
    records[0].data.photoRemoteKey = "key-of-another-account";
  });

  await importArchive(target, archiveWithKey);

  expect((await getStamp(target.database, source.stampIds[0])).photoRemoteKey).toBeNull();
});

test("changes nothing the second time", async () => {
  await importArchive(target, archive);

  expect(await importArchive(target, archive)).toEqual({
    addedStampCount: 0,
    changedRecordCount: 0,
    addedPhotoCount: 0,
    missingPhotoCount: 0
  });
});

test("keeps the newest of two copies in one archive", async () => {
  const archiveWithCopy = editManifest(archive, ({ records }) => {
    const data = { ...records[0].data, caption: "Newest" };
    records.unshift({ ...records[0], updatedAt: "2028-01-01T00:00:00.000Z", data });
  });

  await importArchive(target, archiveWithCopy);

  expect((await getStamp(target.database, source.stampIds[0])).caption).toBe("Newest");
});

test("reads an instant that has an offset and no milliseconds", async () => {
  const editedArchive = editManifest(archive, ({ records }) => {
    records[0].data.capturedAt = "2027-03-14T15:30:00+05:30";
  });

  await importArchive(target, editedArchive);

  const { capturedAt } = await getStamp(target.database, source.stampIds[0]);
  expect(capturedAt).toBe("2027-03-14T10:00:00.000Z");
});

test("resolves a reference that is written in uppercase", async () => {
  const editedArchive = editManifest(archive, ({ records }) => {
    records[0].data.albumId = records[0].data.albumId.toUpperCase();
  });

  await importArchive(target, editedArchive);

  expect((await getStamp(target.database, source.stampIds[0])).albumName).toBe("Walks");
});

test("restores the missing file of a stamp that the diary has", async () => {
  const [stampId] = source.stampIds;
  const photo = await readPhoto(source, stampId);
  await source.services.photoStorage.deleteFile(getPhotoPath(source, stampId));

  await importArchive(source, archive);

  expect(await readPhoto(source, stampId)).toEqual(photo);
});

describe("after the process was killed during an import", () => {
  let stampId;
  let photo;
  beforeEach(async () => {
    [stampId] = source.stampIds;
    photo = await readPhoto(source, stampId);
  });

  const writeUncommittedPhoto = (bytes) =>
    target.services.photoStorage.writeBytes(getPhotoPath(target, stampId), bytes);

  test("replaces a truncated photo", async () => {
    await writeUncommittedPhoto(photo.subarray(0, 20));

    await importArchive(target, archive);

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });

  test("renders the thumbnail that was not written", async () => {
    await writeUncommittedPhoto(photo);

    await importArchive(target, archive);

    expect((await getStamp(target.database, stampId)).thumbnailLocalUri).not.toBeNull();
  });

  test("keeps a photo that the archive cannot replace", async () => {
    await writeUncommittedPhoto(photo);

    await importArchive(target, removeFirstPhoto());

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });
});

test("keeps the photo of a stamp that the diary has", async () => {
  const photo = await readPhoto(source, source.stampIds[0]);

  await importArchive(source, replaceFirstPhoto(buildTestJpeg("another photo")));

  expect(await readPhoto(source, source.stampIds[0])).toEqual(photo);
});

test("ignores a photo whose key is not a stamp of the archive", async () => {
  const hasFile = jest.spyOn(target.services.photoStorage, "hasFile");
  const editedArchive = editManifest(archive, ({ photos }) => {
    photos["../../other"] = FIRST_PHOTO_PATH;
  });

  await importArchive(target, editedArchive);

  expect(hasFile).not.toHaveBeenCalledWith(expect.stringContaining(".."));
});

test("imports a stamp whose photo is absent, and reports it", async () => {
  const summary = await importArchive(target, removeFirstPhoto());

  expect(summary).toMatchObject({ addedStampCount: 2, missingPhotoCount: 1 });
});

test("leaves no row and no file when cancelled", async () => {
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  const importing = importArchive(target, archive, { signal: controller.signal, onProgress });

  await expect(importing).rejects.toMatchObject({ code: "cancelled" });
  expect(await listDiaryRecords(target.database)).toEqual([]);
  expect(target.services.photoStorage.files.size).toBe(0);
});

test.each([
  ["Info-ZIP in a top-level directory", () => zipWithInfoZip()],
  ["Info-ZIP with ZIP64 records", () => zipWithInfoZip("-fz")],
  ["a tool that writes backslashes", () => renameEntries((name) => name.replaceAll("/", "\\"))],
  ["a tool that writes ./ prefixes", () => renameEntries((name) => `./${name}`)],
  [
    "Finder, with its metadata entries",
    () =>
      editArchive(
        renameEntries((name) => `Diary/${name}`),
        (files) => Object.assign(files, { "__MACOSX/Diary/._diary.json": strToU8("metadata") })
      )
  ],
  [
    "an editor that added a byte order mark",
    () =>
      editArchive(archive, (files) => {
        files["diary.json"] = Buffer.concat([Buffer.from("\ufeff"), files["diary.json"]]);
      })
  ]
])("imports an archive zipped again by %s", async (description, buildArchive) => {
  const summary = await importArchive(target, buildArchive());

  expect(summary).toMatchObject({ addedStampCount: 2, addedPhotoCount: 2 });
});

describe("stamps deleted since the export", () => {
  const confirmRestore = async () => true;
  let stampId;
  beforeEach(async () => {
    [stampId] = source.stampIds;
    await updateStamps(source.database, [stampId], { caption: "Edited later" });
    await deleteStamps(source.database, [stampId]);
  });

  test("are counted for the confirmation", async () => {
    const requestConfirmation = jest.fn(async () => false);

    await importArchive(source, archive, { confirmRestore: requestConfirmation });

    expect(requestConfirmation).toHaveBeenCalledWith(1);
  });

  test("stay deleted if the user declines", async () => {
    await importArchive(source, archive, { confirmRestore: async () => false });

    expect(await getStamp(source.database, stampId)).toBeNull();
  });

  test("are restored with an updatedAt that beats the deletion", async () => {
    const getUpdatedAt = async () =>
      (await source.database.getRow("SELECT * FROM stamps WHERE id = ?", [stampId])).updated_at;
    const deletionTime = await getUpdatedAt();

    await importArchive(source, archive, { confirmRestore });

    expect(await getUpdatedAt()).toBeGreaterThan(deletionTime);
  });

  test("are restored with their latest caption", async () => {
    await importArchive(source, archive, { confirmRestore });

    expect((await getStamp(source.database, stampId)).caption).toBe("Edited later");
  });

  test("are restored on their walls", async () => {
    await importArchive(source, archive, { confirmRestore });

    expect(await listWallItems(source.database, source.wallId)).toHaveLength(2);
  });

  test("are restored with their photo after a purge", async () => {
    const photo = await readPhoto(source, stampId);
    await purgeStamps(source.database, [stampId]);
    await source.services.photoStorage.deleteFile(getPhotoPath(source, stampId));

    await importArchive(source, archive, { confirmRestore });

    expect(await readPhoto(source, stampId)).toEqual(photo);
  });
});

test("stores a replaced photo without its GPS tags", async () => {
  const taggedBytes = await encodeJpegWithGps(drawQuadrants(64, 64));

  await importArchive(target, replaceFirstPhoto(taggedBytes));

  expect(taggedBytes.includes("Exif")).toBe(true);
  expect((await readPhoto(target, source.stampIds[0])).includes("Exif")).toBe(false);
});
