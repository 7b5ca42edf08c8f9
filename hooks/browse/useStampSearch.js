import { useState } from "react";
import { searchStamps, splitSearchWords } from "../../db/stampSearch";
import { useLiveQuery } from "../useLiveQuery";

const PAGE_SIZE = 40;

async function searchByText(reader, text, limit) {
  const words = splitSearchWords(text);
  return words.length === 0 ? null : { text, ...(await searchStamps(reader, words, limit)) };
}

/**
 * Returns { result, loadNextPage }. `result` is { text, stamps, hasMore }, or null while `text`
 * has no words. The previous result stays until the next arrives, so typing does not blank the list.
 */
export function useStampSearch(text) {
  const [page, setPage] = useState({ text, limit: PAGE_SIZE });
  const [result, setResult] = useState(null);
  const limit = page.text === text ? page.limit : PAGE_SIZE;
  const currentResult = useLiveQuery(searchByText, text, limit);

  if (currentResult !== undefined && currentResult !== result) {
    setResult(currentResult);
  }

  function loadNextPage() {
    if (currentResult?.hasMore) {
      setPage({ text, limit: limit + PAGE_SIZE });
    }
  }

  return { result, loadNextPage };
}
