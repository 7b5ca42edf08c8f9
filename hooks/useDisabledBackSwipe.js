import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback } from "react";

/** Disables the iOS back swipe, which starts anywhere on the screen from iOS 26, while focused. */
export function useDisabledBackSwipe() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // The back swipe of a nested stack's first screen belongs to the parent navigator.
      const parentNavigation = navigation.getParent();
      navigation.setOptions({ gestureEnabled: false });
      parentNavigation.setOptions({ gestureEnabled: false });
      return () => parentNavigation.setOptions({ gestureEnabled: true });
    }, [navigation])
  );
}
