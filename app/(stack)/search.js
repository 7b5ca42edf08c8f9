import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import Screen from "../../components/common/Screen";
import NoSearchResults from "../../components/Search/NoSearchResults";
import SearchHeader from "../../components/Search/SearchHeader";
import SearchResults from "../../components/Search/SearchResults";
import SearchSuggestions from "../../components/Search/SearchSuggestions";
import { useStampSearch } from "../../hooks/browse/useStampSearch";
import { useTheme } from "../../hooks/useTheme";

export default function SearchScreen() {
  const { colors } = useTheme();
  const [text, setText] = useState("");
  const { result, loadNextPage } = useStampSearch(text);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Screen header={<SearchHeader text={text} onChangeText={setText} />}>
        {result === null && <SearchSuggestions onChoose={setText} />}
        {result?.stamps.length === 0 && <NoSearchResults text={result.text} />}
        {result?.stamps.length > 0 && <SearchResults result={result} onEndReached={loadNextPage} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
