import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone without a vibrator must not fail the action.
export const haptics = {
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop),
};
