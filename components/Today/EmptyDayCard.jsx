import StampIcon from "lucide-react-native/icons/stamp";
import { ActivityIndicator } from "react-native";
import { useIsFirstSyncRunning } from "../../contexts/SyncContext";
import { useTheme } from "../../hooks/useTheme";
import { parseDayDate } from "../../utils/dates";
import Touchable from "../common/Touchable";
import StampOutline from "../Stamp/StampOutline";
import TodayCard from "./TodayCard";

// From Sunday to Saturday.
const WEEKDAY_PROMPTS = [
  "What would you like to remember?",
  "How did the week begin?",
  "What did you almost walk past?",
  "What color is today?",
  "Who or what kept you company?",
  "What made you smile?",
  "Where did the day take you?"
];

export default function EmptyDayCard({ today, stampSize, onPress }) {
  const { colors } = useTheme();
  const isFetchingDiary = useIsFirstSyncRunning();
  return (
    <TodayCard
      title="Make today’s stamp"
      detail={
        isFetchingDiary
          ? "Fetching your diary. No need to wait for it."
          : WEEKDAY_PROMPTS[parseDayDate(today).getDay()]
      }
      stamp={
        <Touchable aria-label="Add a photo for today" onPress={onPress}>
          <StampOutline size={stampSize}>
            {isFetchingDiary ? (
              <ActivityIndicator aria-hidden size="large" color={colors.accent} />
            ) : (
              <StampIcon size={46} strokeWidth={1.8} color={colors.accent} />
            )}
          </StampOutline>
        </Touchable>
      }
    />
  );
}
