import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { exportDiary } from "../../archive/exportDiary";
import { importDiary } from "../../archive/importDiary";
import { createAlbum } from "../../db/albums";
import { addSignatureToPage, addStampsToPage, addTextToPage, listPageIds } from "../../db/pages";
import { createScrapbook } from "../../db/scrapbooks";
import { saveSignature } from "../../db/signature";
import { addStampsToWall, createWall } from "../../db/walls";
import { buildPhotoPaths } from "../../utils/photoPaths";
import { openBytes } from "../services/testFileServices";
import { addTestStamp, createTestDiary } from "./diary";

// The signature of a ZIP data descriptor, which a reader must not mistake for an entry's end.
const DATA_DESCRIPTOR_SIGNATURE = "PK\x07\x08";

/** Returns the markers of a square JPEG around `content`, without decodable pixels. */
export function buildTestJpeg(content, sidePx = 1600) {
  const side = [sidePx >> 8, sidePx & 0xff];
  return Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff, 0xc0, 0, 8, 8, ...side, ...side, 0, 0xff, 0xda]),
    Buffer.from(DATA_DESCRIPTOR_SIGNATURE + content),
    Buffer.from([0xff, 0xd9])
  ]);
}

export function getPhotoPath({ user }, stampId) {
  return buildPhotoPaths(user.id, stampId).photoLocalUri;
}

export async function readPhoto(diary, stampId) {
  return Buffer.from(await diary.services.photoStorage.readBytes(getPhotoPath(diary, stampId)));
}

async function addStampWithJpeg(diary, fields) {
  const stampId = await addTestStamp(diary, fields);
  const { photoStorage } = diary.services;
  await photoStorage.writeBytes(getPhotoPath(diary, stampId), buildTestJpeg(stampId));
  return stampId;
}

/** Returns a test diary with two stamps of 14 March 2027 and a record of every other type. */
export async function createFullDiary() {
  const diary = await createTestDiary();
  const { database } = diary;
  const albumId = await createAlbum(database, "Walks");
  const stampIds = [
    await addStampWithJpeg(diary, { caption: "Rainy walk", albumId, postmarkCity: "Lisbon" }),
    await addStampWithJpeg(diary, { caption: "海辺の散歩 🐕" })
  ];
  const wallId = await createWall(database, "Spring");
  await addStampsToWall(database, wallId, stampIds);
  await saveSignature(database, [[{ x: 0.2, y: 0.5, t: 0 }]]);
  const scrapbookId = await createScrapbook(database, "Lisbon weekend");
  const [pageId] = await listPageIds(database, scrapbookId);
  await addStampsToPage(database, pageId, [stampIds[0]]);
  await addTextToPage(database, pageId, "Low tide");
  await addSignatureToPage(database, pageId);
  return { ...diary, stampIds, wallId, scrapbookId, pageId };
}

export async function exportArchive({ services, database }) {
  const { uri } = await exportDiary(services, database);
  const bytes = services.photoStorage.temporaryFiles.get(uri);
  await services.sharing.releaseFile(uri);
  return bytes;
}

export function importArchive({ services, database }, bytes, options) {
  const confirmRestore = async () => false;
  return importDiary(services, database, openBytes(bytes), { confirmRestore, ...options });
}

export function readArchiveText(bytes, path) {
  return strFromU8(unzipSync(bytes)[path]);
}

/** Zips the archive again, compressed, after `editFiles` has changed its bytes by path. */
export function editArchive(bytes, editFiles) {
  const files = unzipSync(bytes);
  editFiles(files);
  return Buffer.from(zipSync(files));
}

export function editManifest(bytes, editJson) {
  return editArchive(bytes, (files) => {
    const manifest = JSON.parse(strFromU8(files["diary.json"]));
    editJson(manifest);
    files["diary.json"] = strToU8(JSON.stringify(manifest));
  });
}
