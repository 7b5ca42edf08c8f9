import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// A device without a vibration motor rejects, which is harmless.
function playImpact(style) {
  impactAsync(style).catch(() => {});
}

export function playStampHaptic() {
  playImpact(ImpactFeedbackStyle.Heavy);
}

export function playDragStartHaptic() {
  playImpact(ImpactFeedbackStyle.Light);
}
