import { router } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import CalendarYear from "../../components/Calendar/CalendarYear";
import YearStepper from "../../components/Calendar/YearStepper";
import DownloadProgress from "../../components/Collection/DownloadProgress";
import IconAction from "../../components/common/IconAction";
import Screen from "../../components/common/Screen";
import SwipeArea from "../../components/common/SwipeArea";
import TitleHeader from "../../components/Header/TitleHeader";
import FirstSyncState from "../../components/Sync/FirstSyncState";
import { MIN_DAY_DATE } from "../../constants/limits";
import { useSyncStatus } from "../../contexts/SyncContext";
import { getLastDayDate } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { getYearOfDate } from "../../utils/dates";

const FIRST_YEAR = getYearOfDate(MIN_DAY_DATE);

export default function CalendarScreen() {
  const today = useToday();
  const lastDayDate = useLiveQuery(getLastDayDate);
  const isFirstSync = useSyncStatus((status) => status.isFirstSync);
  // Null follows the current year, so that the screen moves on at New Year.
  const [chosenYear, setChosenYear] = useState(null);
  const currentYear = getYearOfDate(today);
  const year = chosenYear ?? currentYear;
  // A stamp made in a time zone further east can be dated next year.
  const lastYear = Math.max(currentYear, getYearOfDate(lastDayDate ?? today));

  function changeYear(nextYear) {
    if (nextYear >= FIRST_YEAR && nextYear <= lastYear) {
      setChosenYear(nextYear === currentYear ? null : nextYear);
    }
  }

  const header = (
    <TitleHeader title="Calendar">
      <IconAction icon={SearchIcon} label="Search" onPress={() => router.navigate("/search")} />
    </TitleHeader>
  );
  if (isFirstSync && !lastDayDate) {
    return (
      <Screen isTab header={header}>
        {lastDayDate === null && <FirstSyncState />}
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      <YearStepper year={year} firstYear={FIRST_YEAR} lastYear={lastYear} onChange={changeYear} />
      <DownloadProgress />
      <SwipeArea onSwipe={(offset) => changeYear(year + offset)} style={styles.fill}>
        <Animated.View key={year} entering={FadeIn.duration(200)} style={styles.fill}>
          <CalendarYear year={year} today={today} />
        </Animated.View>
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
});
