import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';

import { useNotificationPermission } from './use-notification-permission';

const TIMER_PERMISSION_REASON = {
  title: 'Know when time’s up',
  message:
    'Your timer is running. Switchback can tell you when a session or break ends, even with your phone locked.',
};

/** Returns a function for each Start. It asks once, and says once that notifications are off. */
export function useTimerPermissionPrompt(): () => void {
  const { notifications, preferences } = useServices();
  const { requestPermission, enableNotifications } = useNotificationPermission();

  async function runPrompt(): Promise<void> {
    const { hasAskedPermission, hasShownDisabledNotice } = await preferences.read('notifications');
    if (hasShownDisabledNotice) return;
    if (!hasAskedPermission) {
      await preferences.update('notifications', { hasAskedPermission: true });
      await requestPermission(TIMER_PERMISSION_REASON);
    }

    const { granted, canAskAgain } = await notifications.getPermission();
    if (granted) return;
    displayToast({
      message: 'Notifications are off. The timer only rings in the app.',
      action: { label: canAskAgain ? 'Turn on' : 'Settings', onPress: enableNotifications },
    });
    await preferences.update('notifications', { hasShownDisabledNotice: true });
  }

  return function promptForPermission() {
    // The timer has started regardless, so a failure here is logged and not shown.
    runPrompt().catch(console.error);
  };
}
