import { getErrorMessage } from '@haulworthy/domain';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

let visibleToast;

function presentToast(toast) {
  Toast.show({
    ...toast,
    onShow() {
      visibleToast = toast;
    },
    onHide() {
      visibleToast = undefined;
    },
  });
}

/** `tone` is success, danger or primary. */
export function showToast(message, tone = 'success') {
  presentToast({ type: tone, text1: message, visibilityTime: tone === 'danger' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showErrorToast = (error) => showToast(getErrorMessage(error), 'danger');

/** A dialog has its own toast host. When it closes, its toast moves to the host beneath. */
export function moveToastToNextHost() {
  const toast = visibleToast;
  visibleToast = undefined;
  if (toast) presentToast(toast);
}
