import StampIcon from "lucide-react-native/icons/stamp";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { countStampsByDay } from "../../db/dayQueries";
import { formatDayDate, getCurrentDayDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";

/** Returns `confirmAdditionalStamp(dayDate)`, which asks first if that day already has a stamp. */
export function useAdditionalStampConfirmation() {
  const database = useDatabase();
  const { clock } = useServices();
  const { requestConfirmation } = useDialogs();

  return async function confirmAdditionalStamp(dayDate) {
    const stampCount = await countStampsByDay(database, dayDate);
    if (stampCount === 0) {
      return true;
    }
    const dayName =
      dayDate === getCurrentDayDate(clock) ? "Today" : formatDayDate(dayDate, "d MMMM");
    const countText = stampCount === 1 ? "a stamp" : formatCount(stampCount, "stamp");
    return requestConfirmation({
      icon: StampIcon,
      title: "Add another stamp?",
      message: `${dayName} already has ${countText}. Some days deserve more.`,
      confirmLabel: "Add another"
    });
  };
}
