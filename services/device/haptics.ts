import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playSaveHaptic(): void {
  // A device without a vibrator rejects, which must not look like a failed save.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
