import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useSyncStatus } from "../../contexts/SyncContext";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import SyncProgressBar from "../Sync/SyncProgressBar";

// Fewer thumbnails arrive before the line could be read, and it would only shift the list.
const MIN_THUMBNAIL_COUNT = 5;

/** A progress line for thumbnails that are still downloading. */
export default function DownloadProgress() {
  const thumbnailCount = useSyncStatus((status) => status.thumbnailCount);
  const isOffline = useSyncStatus((status) => status.phase === "offline");
  if (thumbnailCount < MIN_THUMBNAIL_COUNT) {
    return null;
  }
  const countText = formatCount(thumbnailCount, "photo");
  return (
    <View style={styles.container}>
      <AppText variant="label" color="textMuted">
        {isOffline
          ? `${countText} will arrive when you’re back online`
          : `${countText} still to arrive`}
      </AppText>
      <SyncProgressBar remainingCount={thumbnailCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, marginHorizontal: GUTTERS.text, marginBottom: 12 }
});
