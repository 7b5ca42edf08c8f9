import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { formatDayDate } from "../../utils/dates";
import { formatRemainingDays } from "../../utils/recentlyDeleted";
import { describeStamp } from "../../utils/stampLabels";
import StampSummaryCard from "../Collection/StampSummaryCard";
import Chip from "../common/Chip";
import IconAction from "../common/IconAction";

export default function DeletedStampCard({ stamp, onRestore, onPurge }) {
  const { clock } = useServices();
  const description = describeStamp(stamp);
  const date = formatDayDate(stamp.dayDate, "d MMM yyyy");
  return (
    <StampSummaryCard
      stamp={stamp}
      detail={`${date} · ${formatRemainingDays(stamp.deletedAt, clock.now())}`}
    >
      <View style={styles.actions}>
        <Chip
          label="Restore"
          accessibilityLabel={`Restore ${description}`}
          icon={RotateCcwIcon}
          onPress={onRestore}
        />
        <IconAction
          icon={Trash2Icon}
          label={`Delete for good: ${description}`}
          color="danger"
          onPress={onPurge}
        />
      </View>
    </StampSummaryCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginRight: -10,
    marginBottom: -4
  }
});
