// Every edit made on this device goes through these functions, which validate the record, advance
// `updatedAt` and mark the row pending. Each takes the transaction that `database.write` provides.
import { listRecordsByColumn, upsertRecords } from "./recordRows";
import { RECORD_SCHEMAS } from "./recordSchemas";

// An edit beats the version that it changed even when the clock is behind. The 1 ms gap in
// between is reserved for cascades, which must not beat an edit.
const MIN_EDIT_INTERVAL_MS = 2;

export function calculateUpdatedAt(transaction, previousRecord) {
  return Math.max(transaction.now, (previousRecord?.updatedAt ?? 0) + MIN_EDIT_INTERVAL_MS);
}

export async function listLiveRecords(reader, type, column, values) {
  const records = await listRecordsByColumn(reader, type, column, values);
  return records.filter((record) => record.deletedAt === null);
}

/** Creates the record, replaces its data, or revives its tombstone. */
export async function saveRecord(transaction, type, id, data) {
  const [previousRecord] = await listRecordsByColumn(transaction, type, "id", [id]);
  const record = {
    type,
    id,
    updatedAt: calculateUpdatedAt(transaction, previousRecord),
    deletedAt: null,
    data: RECORD_SCHEMAS[type].parse(data)
  };
  await upsertRecords(transaction, type, [record], "pending");
}

/** Merges `changes` into the data of each live record in `ids`. Deleted records stay deleted. */
export async function updateRecords(transaction, type, ids, changes) {
  const records = await listLiveRecords(transaction, type, "id", ids);
  const updatedRecords = records.map((record) => ({
    ...record,
    updatedAt: calculateUpdatedAt(transaction, record),
    data: RECORD_SCHEMAS[type].parse({ ...record.data, ...changes })
  }));
  await upsertRecords(transaction, type, updatedRecords, "pending");
}

/**
 * Tombstones the live records whose `column` holds one of `values`, and returns their ids. Only a
 * stamp keeps its data, so that Recently deleted can restore it.
 */
export async function deleteRecords(transaction, type, column, values) {
  const records = await listLiveRecords(transaction, type, column, values);
  const tombstones = records.map((record) => ({
    ...record,
    updatedAt: calculateUpdatedAt(transaction, record),
    deletedAt: transaction.now,
    data: type === "stamp" ? record.data : null
  }));
  await upsertRecords(transaction, type, tombstones, "pending");
  return records.map((record) => record.id);
}
