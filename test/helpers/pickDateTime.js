import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressControl } from "./renderApp";

/** Chooses `date` in the open DateTimeSheet. */
export async function pickDateTime(date) {
  await fireEventAsync(await screen.findByTestId("date-time-picker"), "valueChange", {}, date);
  if (Platform.OS === "ios") {
    await pressControl("Done");
  }
}
