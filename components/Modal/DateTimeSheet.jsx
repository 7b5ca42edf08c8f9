import { Platform } from "react-native";
import DateTimeDialog from "./DateTimeDialog";
import InlineDateTimeSheet from "./InlineDateTimeSheet";

/**
 * Asks for a date or a time while mounted. Props: `title`, `mode` ("date" or "time"), the Dates
 * `value`, `minimumDate` and `maximumDate`, and `onClosed(date)`, which receives null on cancel.
 */
export default function DateTimeSheet(props) {
  // Android's picker is always a system dialog; on iOS it is a view that needs a container.
  return Platform.OS === "android" ? (
    <DateTimeDialog {...props} />
  ) : (
    <InlineDateTimeSheet {...props} />
  );
}
