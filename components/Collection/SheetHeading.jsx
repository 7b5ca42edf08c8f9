import { StyleSheet, View } from "react-native";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";

/** The title of a month's sheet, with its stamp count unless that is zero. */
export default function SheetHeading({ title, stampCount }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {stampCount > 0 && (
        <AppText variant="label" color="textMuted">
          {formatCount(stampCount, "stamp")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12
  }
});
