import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function playTickHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
