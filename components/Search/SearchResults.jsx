import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { NO_SCROLL_ANCHORING } from "../../constants/lists";
import { GUTTERS } from "../../constants/theme";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import SearchResultCard from "./SearchResultCard";

/** `result` comes from `useStampSearch`. */
export default function SearchResults({ result, onEndReached }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [result.text]);

  return (
    <FlashList
      ref={listRef}
      data={result.stamps}
      keyExtractor={(stamp) => stamp.id}
      renderItem={({ item: stamp }) => <SearchResultCard stamp={stamp} />}
      ListHeaderComponent={
        <AppText
          variant="eyebrow"
          color="textMuted"
          accessibilityLiveRegion="polite"
          style={styles.count}
        >
          {result.hasMore ? "Newest first" : formatCount(result.stamps.length, "stamp")}
        </AppText>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTERS.card },
  count: { marginTop: 20, marginBottom: 12, marginLeft: 10 }
});
