import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { addPage, deletePage, listPageElements, movePage } from "../../db/pages";
import { useUndoHistory } from "./useUndoHistory";

/** If the open page is deleted, the page that takes its index opens. */
function useOpenPage(pageIds) {
  // A page that was just added or restored can be requested before it is in `pageIds`.
  const [requestedId, setRequestedId] = useState(null);
  const [previous, setPrevious] = useState({ pageId: pageIds[0], pageIndex: 0 });
  const pageId =
    [requestedId, previous.pageId].find((id) => pageIds.includes(id)) ??
    pageIds[Math.min(previous.pageIndex, pageIds.length - 1)];
  const pageIndex = pageIds.indexOf(pageId);

  if (pageIndex !== -1 && (pageId !== previous.pageId || pageIndex !== previous.pageIndex)) {
    setPrevious({ pageId, pageIndex });
  }
  return { pageId, pageIndex, openPage: setRequestedId };
}

/** The open page of a scrapbook, the edits of its page list, and the undo history of the book. */
export function useScrapbookPages(scrapbookId, pageIds) {
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();
  const history = useUndoHistory();
  const { pageId, pageIndex, openPage } = useOpenPage(pageIds);

  const runEdit = (operation) => history.runEdit(operation, pageId);

  async function appendPage() {
    const newPageId = database.createId();
    if (await runEdit(() => addPage(database, scrapbookId, newPageId))) {
      openPage(newPageId);
    }
  }

  async function confirmAndDeletePage() {
    const elements = await listPageElements(database, pageId);
    const isConfirmed =
      elements.length === 0 ||
      (await requestConfirmation({
        icon: Trash2Icon,
        title: `Delete page ${pageIndex + 1}?`,
        message: "Its captions go with it. Its stamps stay in your Collection.",
        confirmLabel: "Delete page",
        isDestructive: true
      }));
    return isConfirmed && deletePage(database, pageId);
  }

  return {
    pageIds,
    pageId,
    pageIndex,
    canUndo: history.canUndo,
    runEdit,
    openPage,
    appendPage,
    turnPage: (direction) => openPage(pageIds[pageIndex + direction] ?? pageId),
    reorderPage: (id, index) => runEdit(() => movePage(database, scrapbookId, id, index)),
    requestPageDeletion: () => runEdit(confirmAndDeletePage),
    undoEdit: async () => openPage((await history.undoLastEdit()) ?? pageId)
  };
}
