// An edit is { action: "create" | "update" | "delete", type, id, data }. Applying edits returns the
// edits that reverse them, which is how walls and scrapbooks implement undo.
import { deleteRecords, listLiveRecords, saveRecord, updateRecords } from "./localWrites";

export function buildCreateEdit(type, id, data) {
  return { action: "create", type, id, data };
}

export function buildUpdateEdit(type, id, data) {
  return { action: "update", type, id, data };
}

export function buildDeleteEdit(type, id) {
  return { action: "delete", type, id };
}

async function getLiveRecord(transaction, type, id) {
  const [record] = await listLiveRecords(transaction, type, "id", [id]);
  return record;
}

// Each function returns the reversing edit, or null if the edit changed nothing.
const EDIT_HANDLERS = {
  async create(transaction, { type, id, data }) {
    if (data.stampId && !(await getLiveRecord(transaction, "stamp", data.stampId))) {
      return null;
    }
    await saveRecord(transaction, type, id, data);
    return buildDeleteEdit(type, id);
  },

  async update(transaction, { type, id, data }) {
    const record = await getLiveRecord(transaction, type, id);
    // Fields that the record type lacks, such as a wall item's `scale`, are ignored.
    const changedFields = Object.keys(record?.data ?? {}).filter(
      (field) => field in data && data[field] !== record.data[field]
    );
    if (changedFields.length === 0) {
      return null;
    }
    await updateRecords(transaction, type, [id], data);
    const previousEntries = changedFields.map((field) => [field, record.data[field]]);
    return buildUpdateEdit(type, id, Object.fromEntries(previousEntries));
  },

  async delete(transaction, { type, id }) {
    const record = await getLiveRecord(transaction, type, id);
    await deleteRecords(transaction, type, "id", [id]);
    return record ? buildCreateEdit(type, id, record.data) : null;
  }
};

/**
 * Applies the edits that `buildEdits(transaction)` returns in one write, and resolves to the edits
 * that reverse them. An update of a deleted record and a placement of a deleted stamp are skipped.
 */
export function writeEdits(database, buildEdits) {
  return database.write(async (transaction) => {
    const undoEdits = [];
    for (const edit of await buildEdits(transaction)) {
      undoEdits.unshift(await EDIT_HANDLERS[edit.action](transaction, edit));
    }
    return undoEdits.filter(Boolean);
  });
}
