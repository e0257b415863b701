import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import type { NotificationPermission, Notifications } from '@/services/interfaces/notifications';

type FakeNotifications = Notifications & {
  getPending: () => PlannedNotification[];
  setPermission: (permission: NotificationPermission) => void;
  /** Sets the user's answer to the next system prompt. */
  setPromptAnswer: (isAllowed: boolean) => void;
  /** With no subscriber yet, the tap is held for the first one, as on a cold start. */
  tapNotification: (href: string) => void;
};

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(href: string) => void>();
  let permission: NotificationPermission = { granted: false, canAskAgain: true };
  let isPromptAllowed = true;
  let pending: PlannedNotification[] = [];
  let launchHref: string | null = null;

  function tapNotification(href: string): void {
    launchHref = tapListeners.size === 0 ? href : null;
    for (const listener of tapListeners) listener(href);
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission.canAskAgain) permission = { granted: isPromptAllowed, canAskAgain: false };
      return permission;
    },
    replacePending: async (notifications) => {
      pending = notifications;
    },
    dismissDelivered: async () => undefined,
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (launchHref !== null) tapNotification(launchHref);
      return () => tapListeners.delete(listener);
    },
    getPending: () => pending,
    setPermission: (newPermission) => {
      permission = newPermission;
    },
    setPromptAnswer: (isAllowed) => {
      isPromptAllowed = isAllowed;
    },
    tapNotification,
  };
}
