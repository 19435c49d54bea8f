import * as Haptics from 'expo-haptics';
import { noop } from 'es-toolkit';

const EFFECTS = {
  choice: () => Haptics.selectionAsync(),
  toggle: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  swipeThreshold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never throws: a device without a vibration motor rejects the call. */
export function triggerHaptic(effect: keyof typeof EFFECTS): void {
  EFFECTS[effect]().catch(noop);
}
