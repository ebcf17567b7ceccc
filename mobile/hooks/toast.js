import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `tone` is success, danger or primary. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'danger' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}
