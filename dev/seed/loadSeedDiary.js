import { openDatabase } from "../../db/database";
import { upsertRecords } from "../../db/recordRows";
import { RECORD_TYPES } from "../../db/recordTypes";
import { getSignatureStrokes } from "../../db/signature";
import { buildPhotoPaths } from "../../utils/photoPaths";
import { storeSeedPhoto } from "./seedPhotos";
import { generateSeedRecords, selectSeedPhoto } from "./seedRecords";

const PAGE_CACHE_SIZE_KB = 64 * 1024;

/** Stamps that show the same crop share its files, so that a large diary loads in seconds. */
function groupStampsByPhoto(userId, stamps) {
  const groups = new Map();
  stamps.forEach(({ id }, index) => {
    const photo = selectSeedPhoto(index);
    const fileName = `seed-${photo.photoName}-${photo.cropIndex}`;
    if (!groups.has(fileName)) {
      groups.set(fileName, { photo, paths: buildPhotoPaths(userId, fileName), stampIds: [] });
    }
    groups.get(fileName).stampIds.push(id);
  });
  return [...groups.values()];
}

/**
 * Adds a generated diary to the database of `userId`, which the app must not have open. `options`
 * are those of `generateSeedRecords`. With the `syncState` "synced", nothing is left to upload.
 * An existing signature is kept.
 */
export async function loadSeedDiary(services, userId, { syncState = "pending", ...options }) {
  const records = generateSeedRecords({ userId, now: services.clock.now(), ...options });
  const listRecords = (type) => records.filter((record) => record.type === type);
  const photoGroups = groupStampsByPhoto(userId, listRecords("stamp"));
  await Promise.all(
    photoGroups.map(({ photo, paths }) => storeSeedPhoto(services.photoStorage, photo, paths))
  );

  const database = await openDatabase(services, userId);
  // With the default 2 MB cache, a large transaction writes each page to storage several times.
  await database.listRows(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KB}`);
  await database.listRows("PRAGMA temp_store = MEMORY");
  const hasSignature = (await getSignatureStrokes(database)) !== null;
  const types = Object.keys(RECORD_TYPES).filter((type) => type !== "signature" || !hasSignature);
  await database.write(async (transaction) => {
    for (const type of types) {
      await upsertRecords(transaction, type, listRecords(type), syncState);
    }
    for (const { paths, stampIds } of photoGroups) {
      await transaction.execute(
        `UPDATE stamps SET photo_local_uri = ?, thumbnail_local_uri = ?,
           photo_remote_key = CASE sync_state WHEN 'synced' THEN id END
         WHERE id IN (SELECT value FROM json_each(?))`,
        [paths.photoLocalUri, paths.thumbnailLocalUri, JSON.stringify(stampIds)]
      );
    }
  });
  await database.close();
}
