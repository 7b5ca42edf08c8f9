import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { ActionSheetIOS, Platform } from "react-native";

const MENU_ANIMATION_MS = 250;

let showNativeSheet;

// The iOS menu is native and renders nothing, so its options are read from the call.
beforeEach(() => {
  showNativeSheet = jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions");
  showNativeSheet.mockReset().mockImplementation(() => {});
});

/** Waits for the menu of `useActionMenu`, then chooses the action with `label`. */
export async function chooseMenuAction(label) {
  if (Platform.OS === "android") {
    const item = await screen.findByText(label);
    // The Android menu ignores presses during its opening animation.
    await act(() => jest.advanceTimersByTimeAsync(MENU_ANIMATION_MS));
    await fireEventAsync.press(item);
    return;
  }
  await waitFor(() => expect(showNativeSheet).toHaveBeenCalled());
  const [{ options }, onSelect] = showNativeSheet.mock.lastCall;
  showNativeSheet.mockClear();
  expect(options).toContain(label);
  await act(async () => void onSelect(options.indexOf(label)));
}
