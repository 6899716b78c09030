import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/types/system.types';

function playImpact(style: ImpactFeedbackStyle): void {
  // A phone without a vibration motor must still take the photo.
  impactAsync(style).catch(() => undefined);
}

export const haptics: Haptics = {
  playShutterFeedback: () => playImpact(ImpactFeedbackStyle.Medium),
  playLevelFeedback: () => playImpact(ImpactFeedbackStyle.Light),
};
