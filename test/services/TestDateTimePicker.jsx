import { createElement } from "react";

/** Exposes the picker's props to `pickDateTime`. It avoids React Native, so that Node can load it. */
export default function TestDateTimePicker(props) {
  return createElement("View", { testID: "date-time-picker", ...props });
}
