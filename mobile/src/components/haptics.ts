import * as Haptics from 'expo-haptics';

/** For a change of selection: a segment, a chip, a bookmark. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For a completed save or send. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
