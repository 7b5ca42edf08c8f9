import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** Plays the impact of a postmark. A device without a vibration motor rejects, which is harmless. */
export function playStampHaptic() {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}
