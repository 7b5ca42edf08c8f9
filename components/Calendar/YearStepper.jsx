import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import Touchable from "../common/Touchable";
import YearPickerSheet from "./YearPickerSheet";

export default function YearStepper({ year, firstYear, lastYear, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.row}>
      <IconAction
        icon={ChevronLeftIcon}
        label="Previous year"
        disabled={year <= firstYear}
        onPress={() => onChange(year - 1)}
      />
      <Touchable
        aria-label={`${year}, choose a year`}
        onPress={() => setIsPicking(true)}
        style={styles.year}
      >
        <AppText variant="title" style={styles.yearText}>
          {year}
        </AppText>
      </Touchable>
      <IconAction
        icon={ChevronRightIcon}
        label="Next year"
        disabled={year >= lastYear}
        onPress={() => onChange(year + 1)}
      />
      {isPicking && (
        <YearPickerSheet
          year={year}
          lastYear={lastYear}
          onChange={onChange}
          onClosed={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", paddingBottom: 6 },
  year: {
    minWidth: 88,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  yearText: { fontSize: 24, lineHeight: 30 }
});
