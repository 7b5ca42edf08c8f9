import SearchIcon from "lucide-react-native/icons/search";
import { StyleSheet, View } from "react-native";
import { listSearchSuggestions } from "../../db/stampSearch";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import Chip from "../common/Chip";
import EmptyState from "../common/EmptyState";
import LoadingState from "../common/LoadingState";

/** The state before anything is typed, with the diary's own cities and albums to try. */
export default function SearchSuggestions({ onChoose }) {
  const suggestions = useLiveQuery(listSearchSuggestions);
  if (!suggestions) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={SearchIcon}
      title="Find a moment"
      message="Search your captions, postmark cities and albums, even offline."
    >
      <View style={styles.chips}>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onChoose(suggestion)} />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 }
});
