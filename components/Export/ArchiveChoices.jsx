import DownloadIcon from "lucide-react-native/icons/download";
import PackageIcon from "lucide-react-native/icons/package";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTERS, RADII, SHADOWS } from "../../constants/theme";
import { useEntitlement } from "../../contexts/EntitlementContext";
import { getDiaryOverview } from "../../db/diaryOverview";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import LoadingState from "../common/LoadingState";
import PhotoDownloadNotice from "./PhotoDownloadNotice";
import StampFan, { FAN_STAMP_COUNT } from "./StampFan";

function describeContents({ stampCount, wallCount, scrapbookCount }) {
  return Object.entries({ stamp: stampCount, wall: wallCount, scrapbook: scrapbookCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(" · ");
}

export default function ArchiveChoices({ onExport, onImport }) {
  const { colors } = useTheme();
  const { isEntitled } = useEntitlement();
  const overview = useLiveQuery(getDiaryOverview, FAN_STAMP_COUNT);
  if (!overview) {
    return <LoadingState />;
  }
  const contents = describeContents(overview);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.card, { backgroundColor: colors.sheet }]}>
        <StampFan stamps={overview.newestStamps} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" style={styles.centered}>
            Your diary, yours to keep
          </AppText>
          <AppText variant="chip" color="primary" style={styles.centered}>
            {contents || "No stamps yet"}
          </AppText>
          <AppText variant="detail" color="textMuted" style={styles.centered}>
            One ZIP file with all your photos, and a page that shows your diary in any browser.
          </AppText>
        </View>
        <PhotoDownloadNotice />
        <ActionButton
          label="Export my diary"
          icon={PackageIcon}
          disabled={contents === ""}
          onPress={onExport}
        />
      </View>
      <View style={[styles.card, styles.raised, { backgroundColor: colors.surface }]}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            Have an archive?
          </AppText>
          <AppText variant="detail" color="textMuted">
            Add it to this diary. Nothing is doubled, and the newer version of each stamp stays.
            {!isEntitled && " Importing needs a membership."}
          </AppText>
        </View>
        <ActionButton
          label="Import an archive"
          icon={DownloadIcon}
          variant="secondary"
          onPress={onImport}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: GUTTERS.card, paddingTop: 10 },
  card: { gap: 16, padding: 22, borderRadius: RADII.card },
  raised: { boxShadow: SHADOWS.card },
  texts: { gap: 6 },
  centered: { textAlign: "center" }
});
