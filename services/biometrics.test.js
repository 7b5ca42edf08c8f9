import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";
import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: async () => [2]
}));

test.each([
  [0, null],
  [1, "passcode"],
  [3, Platform.select({ ios: "faceId", android: "biometrics" })]
])("maps security level %i to the method %s", async (level, expectedMethod) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await biometrics.getMethod()).toBe(expectedMethod);
});

test("treats a cancelled prompt as not authenticated", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await biometrics.authenticate("Unlock")).toBe(false);
});
