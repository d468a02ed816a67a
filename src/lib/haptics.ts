import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof FEEDBACK;

export function playHaptic(kind: HapticKind): void {
  void FEEDBACK[kind]();
}
