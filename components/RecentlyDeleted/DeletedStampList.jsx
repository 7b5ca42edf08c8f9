import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { RECENTLY_DELETED_DAYS } from "../../constants/limits";
import { GUTTERS } from "../../constants/theme";
import { useRecentlyDeletedActions } from "../../hooks/browse/useRecentlyDeletedActions";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import DeletedStampCard from "./DeletedStampCard";

export default function DeletedStampList({ stamps }) {
  const { restoreStamp, requestPurge } = useRecentlyDeletedActions();
  return (
    <>
      <FlashList
        data={stamps}
        keyExtractor={(stamp) => stamp.id}
        renderItem={({ item: stamp }) => (
          <DeletedStampCard
            stamp={stamp}
            onRestore={() => restoreStamp(stamp)}
            onPurge={() => requestPurge([stamp])}
          />
        )}
        ListHeaderComponent={
          <AppText variant="detail" color="textMuted" style={styles.explanation}>
            {`Stamps stay here for ${RECENTLY_DELETED_DAYS} days. Restoring one doesn’t put it back on walls or pages.`}
          </AppText>
        }
        contentContainerStyle={styles.content}
      />
      {stamps.length > 1 && (
        <ActionButton
          label="Delete all for good"
          variant="secondary"
          onPress={() => requestPurge(stamps)}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTERS.card },
  explanation: { marginTop: 4, marginBottom: 18, marginHorizontal: 10, textAlign: "center" },
  button: { marginHorizontal: GUTTERS.card, marginVertical: 10 }
});
