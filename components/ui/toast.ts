import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;

/** Shows a toast in place of the current one. */
export function displayToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.isError;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
