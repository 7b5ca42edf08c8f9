// Reads and changes which rows the server has yet to receive.
import { listRecordsByColumn } from "./recordRows";
import { RECORD_TYPES } from "./recordTypes";
import { buildDownloadCondition, NEEDS_UPLOAD, recomputeStampSyncStates } from "./syncPhotos";

const TYPE_ENTRIES = Object.entries(RECORD_TYPES);
const IS_UNSYNCED = "sync_state != 'synced'";

// A stamp that waits only for its upload is unsynced, but needs no push.
const SELECT_KEYS_TO_PUSH = TYPE_ENTRIES.map(
  ([type, { table }]) =>
    `SELECT '${type}' AS type, id FROM ${table} WHERE ${IS_UNSYNCED}
     ${type === "stamp" ? "AND stored_updated_at IS NOT updated_at" : ""}`
).join(" UNION ALL ");

const buildCount = (table, condition) => `(SELECT COUNT(*) FROM ${table} WHERE ${condition})`;
const SELECT_COUNTS = `SELECT
  ${TYPE_ENTRIES.map(([, { table }]) => buildCount(table, IS_UNSYNCED)).join(" + ")} AS pendingCount,
  ${buildCount("stamps", NEEDS_UPLOAD)} AS uploadCount,
  ${buildCount("stamps", buildDownloadCondition("photo"))} AS downloadCount,
  ${buildCount("stamps", buildDownloadCondition("thumbnail"))} AS thumbnailCount`;

/** Returns a Map from each `type` in `items` to the items of that type. */
export function groupByType(items) {
  const groups = new Map(items.map(({ type }) => [type, []]));
  items.forEach((item) => groups.get(item.type).push(item));
  return groups;
}

/** Returns { pendingCount, uploadCount, downloadCount, thumbnailCount }. */
export function getSyncCounts(reader) {
  return reader.getRow(SELECT_COUNTS);
}

/** Returns { type, id } for each record that the server lacks. */
export function listKeysToPush(reader) {
  return reader.listRows(SELECT_KEYS_TO_PUSH);
}

export async function listRecordsByKeys(reader, keys) {
  const records = [];
  for (const [type, group] of groupByType(keys)) {
    const ids = group.map(({ id }) => id);
    records.push(...(await listRecordsByColumn(reader, type, "id", ids)));
  }
  return records;
}

function updateUnchangedRows(transaction, type, records, assignment) {
  const { table } = RECORD_TYPES[type];
  const versionsById = Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt]));
  return transaction.execute(
    `UPDATE ${table} SET ${assignment} FROM json_each(?) AS versions
     WHERE ${table}.id = versions.key AND ${table}.updated_at = versions.value`,
    [JSON.stringify(versionsById)]
  );
}

/** Records that the server holds `records`. A row that has changed since stays pending. */
export async function markRecordsStored(transaction, records) {
  for (const [type, group] of groupByType(records)) {
    if (type === "stamp") {
      await updateUnchangedRows(transaction, type, group, "stored_updated_at = updated_at");
      const stampIds = group.map(({ id }) => id);
      await recomputeStampSyncStates(transaction, stampIds);
    } else {
      await updateUnchangedRows(transaction, type, group, "sync_state = 'synced'");
    }
  }
}

/** Sets `syncState`, "pending" or "failed", on each unchanged row, so that it is pushed again. */
export async function markRecordsUnsynced(transaction, records, syncState) {
  for (const [type, group] of groupByType(records)) {
    const stampAssignment = type === "stamp" ? ", stored_updated_at = NULL" : "";
    const assignment = `sync_state = '${syncState}'${stampAssignment}`;
    await updateUnchangedRows(transaction, type, group, assignment);
  }
}

/** Leaves the records stored: only their photos are sent again. */
export function markUploadsFailed(transaction, stamps) {
  return updateUnchangedRows(
    transaction,
    "stamp",
    stamps,
    `sync_state = IIF(${NEEDS_UPLOAD}, 'failed', sync_state)`
  );
}

/** Clears the record of what the server holds, because it may have been restored from a backup. */
export async function markAllRecordsPending(transaction) {
  for (const [, { table }] of TYPE_ENTRIES) {
    await transaction.execute(`UPDATE ${table} SET sync_state = 'pending'`);
  }
  await transaction.execute("UPDATE stamps SET photo_remote_key = NULL, stored_updated_at = NULL");
}
