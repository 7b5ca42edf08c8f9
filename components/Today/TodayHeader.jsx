import { router } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import SettingsIcon from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { formatDayDate } from "../../utils/dates";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import HeaderFrame from "../Header/HeaderFrame";

export default function TodayHeader({ today }) {
  return (
    <HeaderFrame isBand style={styles.row}>
      <View style={styles.date}>
        <AppText variant="eyebrow" color="onHeader">
          {formatDayDate(today, "EEEE")}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDayDate(today, "d MMMM")}
        </AppText>
      </View>
      <IconAction
        icon={SearchIcon}
        label="Search"
        color="onHeader"
        onPress={() => router.navigate("/search")}
      />
      <IconAction
        icon={SettingsIcon}
        label="Settings"
        color="onHeader"
        onPress={() => router.navigate("/settings")}
      />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 16 },
  date: { flex: 1, marginLeft: 20 }
});
