import { millisecondsInHour } from "date-fns/constants";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncStatus } from "../../contexts/SyncContext";
import AppText from "../common/AppText";
import PhotoPlaceholder from "./PhotoPlaceholder";

const MIN_LABELED_STAMP_SIZE = 140;
const ICON_SIZE_RATIO = 0.2;
const MAX_ICON_SIZE = 40;

const selectLastSyncedAt = ({ lastSyncedAt }) => lastSyncedAt;

/** Fills a stamp whose photo is neither on this device nor on the server. */
export default function MissingPhoto({ stamp, size }) {
  const { clock } = useServices();
  const checkedAt = useSyncStatus(selectLastSyncedAt) ?? clock.now();
  // A new stamp arrives shortly before its photo, which the other device is still uploading.
  if (checkedAt - Date.parse(stamp.capturedAt) < millisecondsInHour) {
    return <PhotoPlaceholder />;
  }
  return (
    <PhotoPlaceholder>
      <ImageOff
        color={PAPER_COLORS.inkMuted}
        size={Math.min(MAX_ICON_SIZE, size * ICON_SIZE_RATIO)}
        strokeWidth={1.5}
      />
      {size >= MIN_LABELED_STAMP_SIZE && (
        <AppText variant="label" numberOfLines={2} adjustsFontSizeToFit style={styles.label}>
          Photo unavailable
        </AppText>
      )}
    </PhotoPlaceholder>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: "100%", marginTop: 8, textAlign: "center", color: PAPER_COLORS.ink }
});
