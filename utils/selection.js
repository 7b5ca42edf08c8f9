/** Returns `selectedIds` without `id` if it is selected, and otherwise with `id` appended. */
export function toggleSelectedId(selectedIds, id) {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id];
}
