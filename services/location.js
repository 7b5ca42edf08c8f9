import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync
} from "expo-location";

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

export const location = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  /** Shows the system prompt if the system still allows it. Resolves to a boolean. */
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  /** Resolves to { latitude, longitude }. Neither platform applies a timeout. */
  async getPosition() {
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // By default Android interrupts with a dialog when location services are off.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    const { latitude, longitude } = position.coords;
    return { latitude, longitude };
  }
};
