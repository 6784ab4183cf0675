import * as Haptics from 'expo-haptics';

/** Haptics are optional feedback, so a device without a motor is not an error. */
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
