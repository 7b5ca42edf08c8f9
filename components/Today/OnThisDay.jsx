import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { listOnThisDayStamps } from "../../db/dayQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import AppText from "../common/AppText";
import OnThisDayRow from "./OnThisDayRow";

export default function OnThisDay({ today }) {
  const stamps = useLiveQuery(listOnThisDayStamps, today);
  if (!stamps?.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading" style={styles.title}>
        On this day
      </AppText>
      {stamps.map((stamp) => (
        <OnThisDayRow key={stamp.id} stamp={stamp} today={today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 24, marginHorizontal: GUTTERS.card },
  title: { marginLeft: GUTTERS.text - GUTTERS.card }
});
