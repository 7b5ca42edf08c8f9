import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's Back calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
