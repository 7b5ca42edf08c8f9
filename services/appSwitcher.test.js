import { Platform } from "react-native";
import { appSwitcher } from "./appSwitcher";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: async () => "blur added",
  disableAppSwitcherProtectionAsync: async () => "blur removed",
  preventScreenCaptureAsync: async () => "FLAG_SECURE set",
  allowScreenCaptureAsync: async () => "FLAG_SECURE cleared"
}));

test.each([
  [true, { ios: "blur added", android: "FLAG_SECURE set" }],
  [false, { ios: "blur removed", android: "FLAG_SECURE cleared" }]
])("uses the platform's own mechanism when isHidden is %s", async (isHidden, expectedEffects) => {
  expect(await appSwitcher.setPreviewHidden(isHidden)).toBe(expectedEffects[Platform.OS]);
});
