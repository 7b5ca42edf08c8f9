import { useRef, useState } from "react";
import { useDatabase } from "../../contexts/DatabaseContext";
import { writeEdits } from "../../db/reversibleEdits";
import { useWriteGuard } from "../useWriteGuard";

/**
 * Records the edits made on a screen. `runEdit(operation, pageId)` guards an operation that
 * resolves to its undo edits (or to nothing if cancelled), and resolves to whether it was saved.
 * `undoLastEdit()` resolves to the `pageId` of the edit that it reversed.
 */
export function useUndoHistory() {
  const database = useDatabase();
  const guardWrite = useWriteGuard();
  const entriesRef = useRef([]);
  const [canUndo, setCanUndo] = useState(false);

  async function runEdit(operation, pageId) {
    const undoEdits = await guardWrite(operation);
    if (undoEdits?.length > 0) {
      entriesRef.current.push({ undoEdits, pageId });
      setCanUndo(true);
    }
    return Boolean(undoEdits);
  }

  // An entry whose records have been deleted since changes nothing, so the next one is tried.
  async function reverseLastEffectiveEntry() {
    const entries = entriesRef.current;
    while (entries.length > 0) {
      const entry = entries.pop();
      const appliedEdits = await writeEdits(database, () => entry.undoEdits).catch((error) => {
        entries.push(entry);
        throw error;
      });
      if (appliedEdits.length > 0) {
        return entry.pageId;
      }
    }
    return undefined;
  }

  async function undoLastEdit() {
    const pageId = await guardWrite(reverseLastEffectiveEntry);
    setCanUndo(entriesRef.current.length > 0);
    return pageId;
  }

  return { canUndo, runEdit, undoLastEdit };
}
