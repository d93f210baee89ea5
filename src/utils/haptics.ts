import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // The call rejects on a device without a haptic engine, where there is nothing to do.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
