import { getStamp } from "../db/stampQueries";
import {
  buildTestJpeg,
  createFullDiary,
  editArchive,
  editManifest,
  exportArchive,
  getPhotoPath,
  importArchive,
  readPhoto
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

function removeFirstPhoto() {
  return editArchive(archive, (files) => delete files[FIRST_PHOTO_PATH]);
}

function replaceFirstPhoto(bytes) {
  return editArchive(archive, (files) => Object.assign(files, { [FIRST_PHOTO_PATH]: bytes }));
}

test("stores each photo byte for byte", async () => {
  await importArchive(target, archive);

  for (const stampId of source.stampIds) {
    expect(await readPhoto(target, stampId)).toEqual(await readPhoto(source, stampId));
  }
});

test("stores a replaced photo without its GPS tags", async () => {
  const taggedBytes = await encodeJpegWithGps(drawQuadrants(64, 64));

  await importArchive(target, replaceFirstPhoto(taggedBytes));

  expect(taggedBytes.includes("Exif")).toBe(true);
  expect((await readPhoto(target, source.stampIds[0])).includes("Exif")).toBe(false);
});

test("gives each stamp a thumbnail", async () => {
  await importArchive(target, archive);

  const { thumbnailLocalUri } = await getStamp(target.database, source.stampIds[0]);
  expect(await target.services.photoStorage.hasFile(thumbnailLocalUri)).toBe(true);
});

test("restores the missing file of a stamp that the diary has", async () => {
  const [stampId] = source.stampIds;
  const photo = await readPhoto(source, stampId);
  await source.services.photoStorage.deleteFile(getPhotoPath(source, stampId));

  await importArchive(source, archive);

  expect(await readPhoto(source, stampId)).toEqual(photo);
});

test("keeps the photo of a stamp that the diary has", async () => {
  const photo = await readPhoto(source, source.stampIds[0]);

  await importArchive(source, replaceFirstPhoto(buildTestJpeg("another photo")));

  expect(await readPhoto(source, source.stampIds[0])).toEqual(photo);
});

test("imports a stamp whose photo is absent, and reports it", async () => {
  const summary = await importArchive(target, removeFirstPhoto());

  expect(summary).toMatchObject({ addedStampCount: 2, missingPhotoCount: 1 });
});

test("ignores a photo whose key is not a stamp of the archive", async () => {
  const hasFile = jest.spyOn(target.services.photoStorage, "hasFile");
  const editedArchive = editManifest(archive, ({ photos }) => {
    photos["../../other"] = FIRST_PHOTO_PATH;
  });

  await importArchive(target, editedArchive);

  expect(hasFile).not.toHaveBeenCalledWith(expect.stringContaining(".."));
});

describe("after the process was killed during an import", () => {
  let stampId;
  let photo;
  beforeEach(async () => {
    [stampId] = source.stampIds;
    photo = await readPhoto(source, stampId);
  });

  const writeUnreferencedPhoto = (bytes) =>
    target.services.photoStorage.writeBytes(getPhotoPath(target, stampId), bytes);

  test("replaces a truncated photo", async () => {
    await writeUnreferencedPhoto(photo.subarray(0, 20));

    await importArchive(target, archive);

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });

  test("renders the thumbnail that was not written", async () => {
    await writeUnreferencedPhoto(photo);

    await importArchive(target, archive);

    expect((await getStamp(target.database, stampId)).thumbnailLocalUri).not.toBeNull();
  });

  test("replaces a photo that still has its GPS tags", async () => {
    await writeUnreferencedPhoto(await encodeJpegWithGps(drawQuadrants(64, 64)));

    await importArchive(target, archive);

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });

  test("keeps a complete photo when the archive's copy is damaged", async () => {
    await writeUnreferencedPhoto(photo);

    await importArchive(target, replaceFirstPhoto(photo.subarray(0, 20)));

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });

  test("keeps a photo that the archive cannot replace", async () => {
    await writeUnreferencedPhoto(photo);

    await importArchive(target, removeFirstPhoto());

    expect(await readPhoto(target, stampId)).toEqual(photo);
  });
});
