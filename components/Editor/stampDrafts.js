// The editor's route carries a draft id instead of a file URI. The editor deletes its file on exit,
// so a link from outside the app must not be able to name one.
const drafts = new Map();
let lastDraftId = 0;

/** `draft` is { photo, dayDate, releaseSession }. Returns its id. */
export function registerDraft(draft) {
  lastDraftId += 1;
  const draftId = String(lastDraftId);
  drafts.set(draftId, draft);
  return draftId;
}

export function getDraft(draftId) {
  return drafts.get(draftId);
}

export function removeDraft(draftId) {
  drafts.delete(draftId);
}
