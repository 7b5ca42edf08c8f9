import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

export const biometrics = {
  /** Resolves to "faceId", "touchId", "biometrics", "passcode", or null without a screen lock. */
  async getMethod() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) {
      return null;
    }
    if (level === SecurityLevel.SECRET) {
      return "passcode";
    }
    if (Platform.OS !== "ios") {
      return "biometrics";
    }
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
  },

  /** Resolves to whether the owner authenticated. The device passcode is the fallback. */
  async authenticate(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      requireConfirmation: false
    });
    return success;
  }
};
