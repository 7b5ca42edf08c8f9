import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { listAlbums } from "../../db/albums";
import { countStamps } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { formatNumber } from "../../utils/numbers";
import { formatCount } from "../../utils/text";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

async function listFilters(reader) {
  const [stampCount, albums] = await Promise.all([countStamps(reader), listAlbums(reader)]);
  return [{ id: null, name: "All", stampCount }, ...albums];
}

/** Chooses an album, or null for all. Calls `onChange(null)` when the chosen album is deleted. */
export default function AlbumFilterChips({ albumId, onChange }) {
  const filters = useLiveQuery(listFilters);
  const isAlbumMissing = filters?.every(({ id }) => id !== albumId);

  useEffect(() => {
    if (isAlbumMissing) {
      onChange(null);
    }
  }, [isAlbumMissing, onChange]);

  if (filters?.length === 1 && filters[0].stampCount === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label="Filter by album" style={styles.row}>
      <ChipRow>
        {filters?.map(({ id, name, stampCount }) => (
          <Chip
            key={id ?? "all"}
            label={`${name} ${formatNumber(stampCount)}`}
            accessibilityLabel={`${name}, ${formatCount(stampCount, "stamp")}`}
            isSelected={id === albumId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingBottom: 10 }
});
