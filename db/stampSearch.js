import { normalizeSearchText, sanitizeText } from "../utils/text";
import { listAlbums } from "./albums";
import { selectStamps } from "./stampQueries";

const WORD_CONDITION = `(
  search_text LIKE ? ESCAPE '\\'
  OR album_id IN (SELECT id FROM albums WHERE deleted_at IS NULL AND search_text LIKE ? ESCAPE '\\')
)`;
const SUGGESTION_SAMPLE_SIZE = 200;
const SUGGESTIONS_PER_KIND = 3;

export function splitSearchWords(text) {
  return [...new Set(normalizeSearchText(sanitizeText(text)).split(" ").filter(Boolean))];
}

function buildLikePattern(word) {
  return `%${word.replace(/[\\%_]/g, "\\$&")}%`;
}

/**
 * Returns { stamps, hasMore }: the newest `limit` stamps that have each of `words` (from
 * `splitSearchWords`) in their caption, city or album name. The scan stops at the limit.
 */
export async function searchStamps(reader, words, limit) {
  const patterns = words.map(buildLikePattern).flatMap((pattern) => [pattern, pattern]);
  const stamps = await selectStamps(
    reader,
    `WHERE stamps.id IN (
       SELECT id FROM stamps
       WHERE deleted_at IS NULL ${words.map(() => `AND ${WORD_CONDITION}`).join(" ")}
       ORDER BY day_date DESC, captured_at DESC, id DESC LIMIT ?
     )
     ORDER BY stamps.day_date DESC, stamps.captured_at DESC, stamps.id DESC`,
    [...patterns, limit + 1]
  );
  return { stamps: stamps.slice(0, limit), hasMore: stamps.length > limit };
}

/** Returns the most frequent cities of recent stamps, then the names of the largest albums. */
export async function listSearchSuggestions(reader) {
  const cities = await reader.listRows(
    `SELECT name FROM (
       SELECT postmark_city AS name FROM stamps WHERE deleted_at IS NULL
       ORDER BY day_date DESC LIMIT ?
     )
     WHERE name IS NOT NULL GROUP BY name ORDER BY COUNT(*) DESC, name LIMIT ?`,
    [SUGGESTION_SAMPLE_SIZE, SUGGESTIONS_PER_KIND]
  );
  const albums = (await listAlbums(reader))
    .filter((album) => album.stampCount > 0)
    .sort((first, second) => second.stampCount - first.stampCount)
    .slice(0, SUGGESTIONS_PER_KIND);
  return [...new Set([...cities, ...albums].map(({ name }) => name))];
}
