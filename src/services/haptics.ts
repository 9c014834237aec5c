import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A device without a vibrator loses nothing but the feedback.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
