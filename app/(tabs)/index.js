import { useLocalSearchParams, useScrollToTop } from "expo-router";
import { useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import LoadingState from "../../components/common/LoadingState";
import ReadOnlyNotice from "../../components/common/ReadOnlyNotice";
import Screen from "../../components/common/Screen";
import EmptyDayCard from "../../components/Today/EmptyDayCard";
import FilledDayCard from "../../components/Today/FilledDayCard";
import PhotoSourceButtons from "../../components/Today/PhotoSourceButtons";
import RecentDays from "../../components/Today/RecentDays";
import TodayHeader from "../../components/Today/TodayHeader";
import TodayList from "../../components/Today/TodayList";
import { GUTTERS } from "../../constants/theme";
import { listStampsByDays } from "../../db/stampQueries";
import { usePendingPhotoRecovery, useStampCreation } from "../../hooks/editor/useStampCreation";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { addDaysToDayDate } from "../../utils/dates";

const RECENT_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export default function TodayScreen() {
  const { savedStampId } = useLocalSearchParams();
  const today = useToday();
  const makeStamp = useStampCreation();
  const listRef = useRef(null);
  const recentDayDates = RECENT_DAY_OFFSETS.map((offset) => addDaysToDayDate(today, offset));
  const recentStamps = useLiveQuery(listStampsByDays, recentDayDates[0], today);
  const todayStamps = recentStamps?.filter((stamp) => stamp.dayDate === today);
  const { height } = useWindowDimensions();
  const stampSize = Math.round(Math.min(useContentWidth() * 0.66, height * 0.31));

  usePendingPhotoRecovery();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [savedStampId]);

  return (
    <Screen isTab header={<TodayHeader today={today} />}>
      {todayStamps ? (
        <TodayList ref={listRef} today={today}>
          <View style={styles.day}>
            {todayStamps.length > 0 ? (
              <FilledDayCard
                key={savedStampId}
                stamps={todayStamps}
                savedStampId={savedStampId}
                stampSize={stampSize}
              />
            ) : (
              <EmptyDayCard
                today={today}
                stampSize={stampSize}
                onPress={() => makeStamp({ dayDate: today })}
              />
            )}
            <PhotoSourceButtons
              isProminent={todayStamps.length === 0}
              onSelect={(source) => makeStamp({ dayDate: today, source })}
            />
            <ReadOnlyNotice style={styles.notice} />
          </View>
          <RecentDays
            dayDates={recentDayDates}
            today={today}
            stamps={recentStamps}
            onAddStamp={(dayDate) => makeStamp({ dayDate })}
          />
        </TodayList>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { gap: 14, marginHorizontal: GUTTERS.card },
  notice: { marginHorizontal: 0, marginBottom: 0 }
});
