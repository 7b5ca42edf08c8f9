import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { MIN_DAY_DATE } from "../../constants/limits";
import { listStampsByDays } from "../../db/stampQueries";
import { pressControl } from "./renderApp";

export function waitForEditor() {
  return screen.findByLabelText("Photo crop");
}

/** Picks a library photo from Today. */
export async function openEditor() {
  await pressControl("Library");
  await waitForEditor();
}

export function typeCaption(caption) {
  return fireEventAsync.changeText(screen.getByLabelText("Caption"), caption);
}

/** Presses the form's Save button and waits for the form to close. */
export async function saveStamp(label = "Save stamp") {
  await pressControl(label);
  await waitFor(() => expect(screen.queryByText(label)).not.toBeOnTheScreen());
}

export function listStoredStamps({ database }) {
  return listStampsByDays(database, MIN_DAY_DATE, "9999-12-31");
}
