import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { useServices } from '@/context/ServicesContext';
import { DATA_QUERY_PREFIX } from '@/hooks/query-client';
import { reportFailure } from '@/hooks/use-data-mutation';
import { syncNotifications } from '@/services/use-cases/sync-notifications';

/** Why the app needs notifications, shown before the system prompt. */
type PermissionReason = { title: string; message: string };

type NotificationPermissionFlow = {
  /** True once the permission is known not to be granted. It is read again on foreground. */
  isDisabled: boolean;
  /** Whether `enableNotifications` shows the system prompt instead of opening Settings. */
  canPrompt: boolean;
  /**
   * If the system can still prompt, shows `reason` and then the prompt. Resolves to whether the
   * permission is granted, and never rejects.
   */
  requestPermission: (reason: PermissionReason) => Promise<boolean>;
  /** For a "Settings" or "Turn on" button: the system prompt if possible, or else Settings. */
  enableNotifications: () => void;
};

const PERMISSION_QUERY_KEY = [DATA_QUERY_PREFIX, 'notification-permission'];

function reportPermissionFailure(error: unknown): false {
  reportFailure(error, 'Couldn’t turn on notifications.');
  return false;
}

export function useNotificationPermission(): NotificationPermissionFlow {
  const services = useServices();
  const { notifications, links } = services;
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { data } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  async function showSystemPrompt(): Promise<boolean> {
    const permission = await notifications.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    if (permission.granted) void syncNotifications(services);
    return permission.granted;
  }

  async function explainAndPrompt(reason: PermissionReason): Promise<boolean> {
    const { granted, canAskAgain } = await notifications.getPermission();
    if (granted || !canAskAgain) return granted;
    const isAccepted = await requestConfirmation({
      ...reason,
      confirmLabel: 'Turn on notifications',
      cancelLabel: 'Not now',
    });
    return isAccepted && showSystemPrompt();
  }

  // iOS lists an app's notifications in Settings only after it has prompted once.
  async function promptOrOpenSettings(): Promise<void> {
    const { canAskAgain } = await notifications.getPermission();
    await (canAskAgain ? showSystemPrompt() : links.openSettings());
  }

  return {
    isDisabled: data?.granted === false,
    canPrompt: data?.canAskAgain === true,
    requestPermission: (reason) => explainAndPrompt(reason).catch(reportPermissionFailure),
    enableNotifications: () => void promptOrOpenSettings().catch(reportPermissionFailure),
  };
}
