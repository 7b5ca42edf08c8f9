import { useEffect, useState } from "react";
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const FLIP_TIMING = { duration: 440, easing: Easing.inOut(Easing.cubic) };
const FADE_TIMING = { duration: 160, reduceMotion: ReduceMotion.Never };
const PERSPECTIVE = 1200;

/** Returns the transform values that lay a card at `cardFrame` over `sourceFrame`. */
function calculateSourceOffset(sourceFrame, cardFrame) {
  if (!sourceFrame || !cardFrame) {
    return { x: 0, y: 0, scale: 0 };
  }
  return {
    x: sourceFrame.x + sourceFrame.width / 2 - (cardFrame.x + cardFrame.width / 2),
    y: sourceFrame.y + sourceFrame.height / 2 - (cardFrame.y + cardFrame.height / 2),
    scale: sourceFrame.width / cardFrame.width
  };
}

/** `turn` runs from 0 (this side is hidden) to 1 (it faces the user). */
function buildSideStyle(turn, direction, isMotionReduced) {
  "worklet";
  if (isMotionReduced) {
    return { opacity: Math.min(1, 2 * turn) };
  }
  return {
    opacity: turn > 0.5 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${direction * 180 * (1 - turn)}deg` }]
  };
}

/**
 * Animates a card that grows from `sourceFrame` to `cardFrame` while it turns to its back. With
 * Reduce Motion it fades instead. `closeCard` reverses the animation and then calls `onClosed`.
 */
export function useFlipMotion({ sourceFrame, cardFrame, onClosed }) {
  const isMotionReduced = useReducedMotion();
  const timing = isMotionReduced ? FADE_TIMING : FLIP_TIMING;
  const [isShowingBack, setIsShowingBack] = useState(true);
  const openProgress = useSharedValue(0);
  const turnProgress = useSharedValue(1);
  const { x, y, scale } = calculateSourceOffset(sourceFrame, cardFrame);

  useEffect(() => openProgress.set(withTiming(1, timing)), [openProgress, timing]);

  const backTurn = useDerivedValue(
    () => turnProgress.get() * (isMotionReduced ? 1 : openProgress.get())
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const frontStyle = useAnimatedStyle(() => buildSideStyle(1 - backTurn.get(), 1, isMotionReduced));
  const backStyle = useAnimatedStyle(() => buildSideStyle(backTurn.get(), -1, isMotionReduced));
  const cardStyle = useAnimatedStyle(() => {
    const progress = openProgress.get();
    if (isMotionReduced) {
      return { opacity: progress };
    }
    return {
      transform: [
        { translateX: x * (1 - progress) },
        { translateY: y * (1 - progress) },
        { scale: interpolate(progress, [0, 1], [scale, 1]) }
      ]
    };
  });

  function turnCard() {
    turnProgress.set(withTiming(isShowingBack ? 0 : 1, timing));
    setIsShowingBack(!isShowingBack);
  }

  function closeCard() {
    openProgress.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      })
    );
  }

  return { isShowingBack, fadeStyle, cardStyle, frontStyle, backStyle, turnCard, closeCard };
}
