import { ApiError } from "../api/client";
import { putRecords } from "../api/syncRecords";
import { formatRecordKey } from "../db/recordRows";
import { mergeServerRecords } from "../db/syncMerge";
import {
  listKeysToPush,
  listRecordsByKeys,
  markRecordsStored,
  markRecordsUnsynced
} from "../db/syncStates";
import { convertRecordToWire, convertWireToRecord } from "../db/wireRecords";
import { isFailure } from "./errors";

const MAX_BATCH_RECORDS = 500;
// Half of the server's limit, so that a batch fits the request timeout on a slow connection.
const MAX_BATCH_BYTES = 1_000_000;

function splitByBytes(records) {
  const encoder = new TextEncoder();
  const batches = [];
  let batchBytes = Infinity;
  for (const record of records) {
    const recordBytes = encoder.encode(JSON.stringify(convertRecordToWire(record))).length;
    if (batchBytes + recordBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1].push(record);
    batchBytes += recordBytes;
  }
  return batches;
}

function selectRecords(records, keys) {
  const selectedKeys = new Set(keys.map(formatRecordKey));
  return records.filter((record) => selectedKeys.has(formatRecordKey(record)));
}

/** Returns the server's rejections. */
async function pushBatch({ apiClient, signal, write }, records) {
  let response;
  try {
    response = await putRecords(apiClient, records.map(convertRecordToWire), signal);
  } catch (error) {
    if (isFailure(error)) {
      await write((transaction) => markRecordsUnsynced(transaction, records, "failed"));
    }
    throw error;
  }
  const { accepted, conflicts, rejected } = response;
  await write(async (transaction) => {
    await markRecordsStored(transaction, selectRecords(records, accepted));
    await markRecordsUnsynced(transaction, selectRecords(records, rejected), "failed");
    await mergeServerRecords(transaction, conflicts.map(convertWireToRecord));
  });
  return rejected;
}

/** Pushes every record that the server lacks. Returns the first rejection as an error, or null. */
export async function pushRecords(context) {
  const keys = await listKeysToPush(context.database);
  const rejections = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_RECORDS) {
    // A read outside the write queue could see a transaction that later rolls back.
    const records = await context.write((transaction) =>
      listRecordsByKeys(transaction, keys.slice(start, start + MAX_BATCH_RECORDS))
    );
    for (const batch of splitByBytes(records)) {
      rejections.push(...(await pushBatch(context, batch)));
    }
  }
  return rejections.length > 0 ? new ApiError(rejections[0]) : null;
}
