import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { strToU8 } from "fflate";
import { listDiaryRecords } from "../db/mergeRecords";
import { listPageElements } from "../db/pages";
import { getStamp } from "../db/stampQueries";
import { deleteStamps, purgeStamps, updateStamps } from "../db/stamps";
import { deleteWall, listWallItems, listWalls } from "../db/walls";
import {
  createFullDiary,
  editArchive,
  editManifest,
  exportArchive,
  getPhotoPath,
  importArchive,
  readPhoto
} from "../test/helpers/archives";
import { createTestDiary } from "../test/helpers/diary";

let source;
let target;
let archive;
beforeEach(async () => {
  source = await createFullDiary();
  target = await createTestDiary();
  archive = await exportArchive(source);
});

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

  test("are restored on their pages", async () => {
    await importArchive(source, archive, { confirmRestore });

    expect(await listPageElements(source.database, source.pageId)).toHaveLength(3);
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

test("leaves a wall that was deleted since the export deleted", async () => {
  await deleteWall(source.database, source.wallId);

  await importArchive(source, archive, { confirmRestore: async () => true });

  expect(await listWalls(source.database)).toEqual([]);
});
