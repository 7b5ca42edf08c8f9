import { endOfDay } from "date-fns/endOfDay";
import { setHours } from "date-fns/setHours";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Keyboard } from "react-native";
import { MIN_DAY_DATE } from "../../constants/limits";
import { useToday } from "../../hooks/useToday";
import { formatDayDate, getYearOfDate, parseDayDate, toDayDate } from "../../utils/dates";
import Chip from "../common/Chip";
import DateTimeSheet from "../Modal/DateTimeSheet";

export default function DayChip({ dayDate, onChange }) {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const isCurrentYear = getYearOfDate(dayDate) === getYearOfDate(today);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function closePicker(date) {
    setIsPicking(false);
    // Some Android pickers let the year list select a date past `maximumDate`.
    if (date && toDayDate(date) <= today) {
      onChange(toDayDate(date));
    }
  }

  return (
    <>
      <Chip
        icon={CalendarDaysIcon}
        label={formatDayDate(dayDate, isCurrentYear ? "d MMMM" : "d MMMM yyyy")}
        accessibilityLabel={`Day: ${formatDayDate(dayDate)}`}
        onPress={openPicker}
      />
      {isPicking && (
        <DateTimeSheet
          title="Postmark date"
          mode="date"
          // Noon is the same date for the native picker even if its UTC offset differs from ours.
          value={setHours(parseDayDate(dayDate), 12)}
          minimumDate={parseDayDate(MIN_DAY_DATE)}
          maximumDate={endOfDay(parseDayDate(today))}
          onClosed={closePicker}
        />
      )}
    </>
  );
}
