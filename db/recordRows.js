// Converts between table rows and records: { type, id, updatedAt, deletedAt, data }, with both
// instants in epoch milliseconds and `data: null` in a tombstone.
import { RECORD_TYPES } from "./recordTypes";

const ROWS_PER_STATEMENT = 500;

/** An id is unique only within its type. */
export function formatRecordKey({ type, id }) {
  return `${type}/${id}`;
}

export function convertRowToRecord(type, row) {
  const { columns, jsonFields = [] } = RECORD_TYPES[type];
  const entries = Object.entries(columns).map(([field, column]) => [
    field,
    jsonFields.includes(field) ? JSON.parse(row[column]) : row[column]
  ]);
  const hasData = entries.some(([, value]) => value !== null);
  return {
    type,
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    data: hasData ? Object.fromEntries(entries) : null
  };
}

function convertRecordToRow({ type, id, updatedAt, deletedAt, data }, syncState) {
  const { columns, jsonFields = [], derivedColumns = {} } = RECORD_TYPES[type];
  const row = { id, updated_at: updatedAt, deleted_at: deletedAt, sync_state: syncState };
  for (const [field, column] of Object.entries(columns)) {
    row[column] = data && (jsonFields.includes(field) ? JSON.stringify(data[field]) : data[field]);
  }
  for (const [column, deriveValue] of Object.entries(derivedColumns)) {
    row[column] = data && deriveValue(data);
  }
  return row;
}

/** Returns the rows, tombstones included, whose `column` holds one of `values`. */
export function listRowsByColumn(reader, type, column, values) {
  return reader.listRows(
    `SELECT * FROM ${RECORD_TYPES[type].table} WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)]
  );
}

export async function listRecordsByColumn(reader, type, column, values) {
  const rows = await listRowsByColumn(reader, type, column, values);
  return rows.map((row) => convertRowToRecord(type, row));
}

/** Returns every stored record, tombstones included. */
export async function listAllRecords(reader) {
  const recordLists = [];
  for (const [type, { table }] of Object.entries(RECORD_TYPES)) {
    const rows = await reader.listRows(`SELECT * FROM ${table}`);
    recordLists.push(rows.map((row) => convertRowToRecord(type, row)));
  }
  return recordLists.flat();
}

/** Inserts or replaces `records` of one type as they are. A stamp keeps its photo columns. */
export async function upsertRecords(transaction, type, records, syncState) {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((record) => convertRecordToRow(record, syncState));
    const columns = Object.keys(rows[0]);
    const placeholders = `(${columns.map(() => "?").join(", ")})`;
    const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
    await transaction.execute(
      `INSERT INTO ${RECORD_TYPES[type].table} (${columns.join(", ")})
       VALUES ${rows.map(() => placeholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
      rows.flatMap((row) => Object.values(row))
    );
  }
}
