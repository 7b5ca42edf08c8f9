import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { NO_SCROLL_ANCHORING } from "../../constants/lists";
import { GUTTERS } from "../../constants/theme";
import { listOnThisDayStamps } from "../../db/dayQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import AppText from "../common/AppText";
import OnThisDayRow from "./OnThisDayRow";

/** `children`, then On this day. Its rows are virtualized, because each year adds to them. */
export default function TodayList({ ref, today, children }) {
  const stamps = useLiveQuery(listOnThisDayStamps, today);
  return (
    <FlashList
      ref={ref}
      data={stamps}
      keyExtractor={(stamp) => stamp.id}
      ListHeaderComponent={
        <>
          {children}
          {stamps?.length > 0 && (
            <AppText role="heading" variant="heading" style={styles.title}>
              On this day
            </AppText>
          )}
        </>
      }
      renderItem={({ item: stamp }) => (
        <View style={styles.row}>
          <OnThisDayRow stamp={stamp} today={today} />
        </View>
      )}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: GUTTERS.card },
  title: { marginTop: 24, marginLeft: GUTTERS.text, marginRight: GUTTERS.card },
  row: { paddingTop: 12, paddingHorizontal: GUTTERS.card }
});
