import PrinterIcon from "lucide-react-native/icons/printer";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatMonth } from "../../utils/dates";
import IconAction from "../common/IconAction";
import SheetHeading from "./SheetHeading";

export default function MonthSheetHeader({ month, stampCount, onPrint }) {
  const { colors } = useTheme();
  const title = formatMonth(month);
  return (
    <View style={[styles.header, onPrint && styles.withAction, { backgroundColor: colors.sheet }]}>
      <SheetHeading title={title} stampCount={stampCount} />
      {onPrint && (
        <IconAction
          icon={PrinterIcon}
          label={`Print ${title}`}
          color="textMuted"
          onPress={() => onPrint(month)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingTop: 8,
    paddingBottom: 2,
    paddingHorizontal: 22,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card
  },
  withAction: { paddingRight: 10 }
});
