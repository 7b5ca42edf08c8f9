import * as fc from "fast-check";
import { strToU8 } from "fflate";
import { describeArchiveError } from "../components/Export/archiveMessages";
import { listDiaryRecords } from "../db/mergeRecords";
import {
  buildTestJpeg,
  createFullDiary,
  editArchive,
  editManifest,
  exportArchive,
  importArchive
} from "../test/helpers/archives";
import { createTestDiary } from "../test/helpers/diary";
import { ArchiveError } from "./archiveError";
import { MAX_PHOTO_BYTES } from "./archiveLimits";

// The second photo, so that the first is already stored when the refusal occurs.
const PHOTO_PATH = "photos/2027/2027-03-14_2.jpg";
const CENTRAL_HEADER_LENGTH = 46;

let archive;
let target;
beforeAll(async () => {
  archive = await exportArchive(await createFullDiary());
});
beforeEach(async () => {
  target = await createTestDiary();
});

function setEntry(path, bytes) {
  return editArchive(archive, (files) => Object.assign(files, { [path]: bytes }));
}

function setManifestFields(fields) {
  return editManifest(archive, (manifest) => Object.assign(manifest, fields));
}

function setByte(bytes, offset, value) {
  const copy = Buffer.from(bytes);
  copy[offset] = value;
  return copy;
}

function setPhotoHeaderByte(bytes, fieldOffset, value) {
  const headerOffset = bytes.lastIndexOf(PHOTO_PATH) - CENTRAL_HEADER_LENGTH;
  return setByte(bytes, headerOffset + fieldOffset, value);
}

const REFUSALS = [
  ["an empty file", () => Buffer.alloc(0), "isn’t a ZIP archive"],
  ["a photo", () => buildTestJpeg("photo"), "isn’t a ZIP archive"],
  ["a truncated archive", () => archive.subarray(0, -30), "Part of that archive is missing"],
  [
    "a foreign archive",
    () => editArchive(archive, (files) => delete files["diary.json"]),
    "no Stamplet diary"
  ],
  ["another app’s diary.json", () => setEntry("diary.json", strToU8("[]")), "no Stamplet diary"],
  ["two diaries", () => setEntry("old/diary.json", strToU8("{}")), "more than one diary"],
  ["a password", () => setPhotoHeaderByte(archive, 8, 1), "has a password"],
  ["bzip2 compression", () => setPhotoHeaderByte(archive, 10, 12), "kind of compression"],
  ["a parent path", () => setEntry("../x.jpg", strToU8("x")), "“../x.jpg” points outside"],
  ["a parent path with backslashes", () => setEntry("a\\..\\..\\x", strToU8("x")), "outside"],
  ["an absolute path", () => setEntry("/x.jpg", strToU8("x")), "“/x.jpg” points outside"],
  ["malformed JSON", () => setEntry("diary.json", strToU8("{")), "isn’t valid JSON"],
  [
    "a Windows-1252 diary.json",
    () => setEntry("diary.json", Buffer.from('{"caption":"café"}', "latin1")),
    "saved as UTF-8"
  ],
  ["a newer version", () => setManifestFields({ version: 2 }), "A newer Stamplet"],
  ["no record list", () => setManifestFields({ records: null }), "no valid “records”"],
  [
    "an invalid record",
    () => editManifest(archive, ({ records }) => (records[1].data.dayDate = "2027-02-30")),
    "Record 2 in “diary.json” has no valid “data.dayDate”"
  ],
  [
    "a record id that is a path",
    () => editManifest(archive, ({ records }) => (records[0].id = "../../photo")),
    "Record 1 in “diary.json” has no valid “id”"
  ],
  [
    "a photo over 8 MB",
    () => setEntry(PHOTO_PATH, new Uint8Array(MAX_PHOTO_BYTES + 1)),
    `“${PHOTO_PATH}” is over the limit of 8 MB`
  ],
  [
    "an entry larger than it declares",
    () => setPhotoHeaderByte(setEntry(PHOTO_PATH, new Uint8Array(2 ** 20 + 1)), 26, 0),
    `“${PHOTO_PATH}” is damaged`
  ],
  [
    "a changed byte in a photo",
    () => setByte(archive, archive.indexOf(PHOTO_PATH) + PHOTO_PATH.length + 30, 0),
    `“${PHOTO_PATH}” is damaged`
  ],
  ["a photo that is not a JPEG", () => setEntry(PHOTO_PATH, strToU8("PNG")), "isn’t a JPEG"],
  [
    "a truncated JPEG",
    () => setEntry(PHOTO_PATH, buildTestJpeg("photo").subarray(0, -2)),
    "isn’t a JPEG"
  ],
  [
    "a photo of 1601 pixels",
    () => setEntry(PHOTO_PATH, buildTestJpeg("photo", 1601)),
    "more than 1600 pixels"
  ]
];

describe.each(REFUSALS)("%s", (description, buildArchive, expectedMessage) => {
  test("is refused with its cause", async () => {
    const message = await importArchive(target, buildArchive()).catch(describeArchiveError);

    expect(message).toContain(expectedMessage);
  });

  test("leaves the diary unchanged", async () => {
    await expect(importArchive(target, buildArchive())).rejects.toThrow(ArchiveError);

    expect(await listDiaryRecords(target.database)).toEqual([]);
    expect(target.services.photoStorage.files.size).toBe(0);
  });
});

test("refuses photos that do not fit on the device", async () => {
  target.services.sharing.getFreeBytes.mockResolvedValue(1000);

  const message = await importArchive(target, archive).catch(describeArchiveError);

  expect(message).toContain("free space. Make some room");
});

test("refuses a photo that the phone cannot decode", async () => {
  target.services.imageManipulator.manipulate.mockImplementation(() => {
    throw new Error("decoding failed");
  });

  await expect(importArchive(target, archive)).rejects.toMatchObject({ code: "invalid_photo" });
});

test("imports or names a cause, whichever byte of the directory is changed", async () => {
  const directoryOffset = archive.lastIndexOf("diary.json") - CENTRAL_HEADER_LENGTH;
  const offsets = fc.integer({ min: directoryOffset, max: archive.length - 1 });

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(255), async (offset, value) => {
      const isHandled = await importArchive(target, setByte(archive, offset, value)).then(
        () => true,
        (error) => error instanceof ArchiveError
      );
      expect(isHandled).toBe(true);
    }),
    { seed: 1, numRuns: 300 }
  );
});
