import { isPurgedStamp, isRecordNewer } from "./recordConflicts";
import { convertRowToRecord, listRowsByColumn, upsertRecords } from "./recordRows";
import { NEEDS_UPLOAD } from "./syncPhotos";
import { groupByType, markRecordsUnsynced } from "./syncStates";

function getPhotoKey(serverRecord) {
  return serverRecord.data?.photoRemoteKey ?? null;
}

/** A device pulls back its own pushes. Skipping them avoids refreshing the live queries. */
function isAlreadyApplied(row, localRecord, serverRecord) {
  return (
    row.sync_state === "synced" &&
    localRecord.updatedAt === serverRecord.updatedAt &&
    isPurgedStamp(localRecord) === isPurgedStamp(serverRecord) &&
    (row.photo_remote_key ?? null) === getPhotoKey(serverRecord)
  );
}

async function compareWithLocalRows(transaction, type, serverRecords) {
  const ids = serverRecords.map(({ id }) => id);
  const rows = await listRowsByColumn(transaction, type, "id", ids);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const comparison = { serverWinners: [], serverLosers: [], localWinners: [] };
  for (const serverRecord of serverRecords) {
    const row = rowsById.get(serverRecord.id);
    const localRecord = row && convertRowToRecord(type, row);
    if (row && isRecordNewer(localRecord, serverRecord)) {
      comparison.localWinners.push(localRecord);
      comparison.serverLosers.push(serverRecord);
    } else if (!row || !isAlreadyApplied(row, localRecord, serverRecord)) {
      comparison.serverWinners.push(serverRecord);
    }
  }
  return comparison;
}

async function storePhotoKeys(transaction, serverWinners, serverLosers) {
  // The server owns the key, so it is taken from a losing copy too.
  const keyEntries = [...serverWinners, ...serverLosers].map((record) => [
    record.id,
    getPhotoKey(record)
  ]);
  await transaction.execute(
    `UPDATE stamps SET photo_remote_key = photo_keys.value, stored_updated_at = updated_at
     FROM json_each(?) AS photo_keys WHERE stamps.id = photo_keys.key`,
    [JSON.stringify(Object.fromEntries(keyEntries))]
  );
  await transaction.execute(
    `UPDATE stamps SET sync_state = 'pending' WHERE ${NEEDS_UPLOAD} AND sync_state = 'synced'`
  );
}

/**
 * Applies pulled or conflicting records. Returns the number of local rows that are newer than the
 * server's copy; those are left pending.
 */
export async function mergeServerRecords(transaction, serverRecords) {
  let newerRowCount = 0;
  for (const [type, group] of groupByType(serverRecords)) {
    const { serverWinners, serverLosers, localWinners } = await compareWithLocalRows(
      transaction,
      type,
      group
    );
    await upsertRecords(transaction, type, serverWinners, "synced");
    if (type === "stamp") {
      await storePhotoKeys(transaction, serverWinners, serverLosers);
    }
    // This comes last because it clears the `stored_updated_at` that `storePhotoKeys` has set.
    await markRecordsUnsynced(transaction, localWinners, "pending");
    newerRowCount += localWinners.length;
  }
  return newerRowCount;
}
