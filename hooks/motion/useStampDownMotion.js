import { useEffect } from "react";
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming
} from "react-native-reanimated";
import { playStampHaptic } from "../../services/haptics";

// The editor is still sliding away during this delay.
const DROP_DELAY_MS = 100;
const DROP_SPRING = { stiffness: 260, damping: 17, mass: 1 };
// The spring first reaches the sheet after about 130 ms, and the postmark strikes 150 ms later.
const STRIKE_DELAY_MS = DROP_DELAY_MS + 130 + 150;
const STRIKE_DURATION_MS = 90;
const FADE = { duration: 200, reduceMotion: ReduceMotion.Never };
const RESTING_ROTATION_DEG = -2;

/** Returns the styles of a stamp and its postmark, which play the save motion if `isNew` on mount. */
export function useStampDownMotion(isNew) {
  const isReduced = useReducedMotion();
  const dropProgress = useSharedValue(isNew ? 0 : 1);
  const strikeProgress = useSharedValue(isNew && !isReduced ? 0 : 1);

  useEffect(() => {
    if (isNew && isReduced) {
      dropProgress.set(withTiming(1, FADE));
    } else if (isNew) {
      const strike = withTiming(1, { duration: STRIKE_DURATION_MS });
      dropProgress.set(withDelay(DROP_DELAY_MS, withSpring(1, DROP_SPRING)));
      strikeProgress.set(withDelay(STRIKE_DELAY_MS - STRIKE_DURATION_MS, strike));
    }
  }, [isNew, isReduced, dropProgress, strikeProgress]);

  useEffect(() => {
    const timeout = isNew ? setTimeout(playStampHaptic, STRIKE_DELAY_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [isNew]);

  const stampStyle = useAnimatedStyle(() => {
    const height = isReduced ? 0 : 1 - dropProgress.get();
    return {
      opacity: Math.min(1, dropProgress.get() * 2),
      transform: [
        { scale: 1 + 0.25 * height },
        { rotate: `${RESTING_ROTATION_DEG + 7 * height}deg` }
      ]
    };
  });
  const postmarkStyle = useAnimatedStyle(() => ({
    opacity: strikeProgress.get(),
    transform: [{ scale: 1.5 - 0.5 * strikeProgress.get() }]
  }));

  return { stampStyle, postmarkStyle };
}
