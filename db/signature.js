import { listLiveRecords, saveRecord } from "./localWrites";

/** Returns the strokes of the account's signature, or null. Its record id is the user id. */
export async function getSignatureStrokes(reader) {
  const [signature] = await listLiveRecords(reader, "signature", "id", [reader.userId]);
  return signature?.data.strokes ?? null;
}

export function saveSignature(database, strokes) {
  return database.write((transaction) =>
    saveRecord(transaction, "signature", database.userId, { strokes })
  );
}
