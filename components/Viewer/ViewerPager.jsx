import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";

export default function ViewerPager({ index, stampCount, onMove }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pager, { backgroundColor: colors.surface }]}>
      <IconAction
        icon={ChevronLeftIcon}
        label="Previous stamp"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <AppText
        variant="chip"
        accessibilityLiveRegion="polite"
      >{`${index + 1} of ${stampCount}`}</AppText>
      <IconAction
        icon={ChevronRightIcon}
        label="Next stamp"
        disabled={index === stampCount - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", borderRadius: 22 }
});
