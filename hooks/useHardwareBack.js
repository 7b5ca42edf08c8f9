import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's Back calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled, onBack) {
  // The latest subscriber gets the event, so a render must not subscribe again above an overlay.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
