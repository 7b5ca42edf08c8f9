import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export const appSwitcher = {
  /** Android can hide the preview only with FLAG_SECURE, which also blocks screenshots. */
  setPreviewHidden(isHidden) {
    if (Platform.OS === "ios") {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  }
};
