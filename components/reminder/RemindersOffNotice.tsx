import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';

type Props = { title: string; message: string };

/** Renders nothing while notifications are allowed. */
export function RemindersOffNotice({ title, message }: Props): ReactNode {
  const { isDisabled, canPrompt, enableNotifications } = useNotificationPermission();
  if (!isDisabled) return null;
  return (
    <Notice icon={BellOff} title={title} message={message}>
      <ActionButton
        label={canPrompt ? 'Turn on' : 'Settings'}
        variant="secondary"
        isCompact
        onPress={enableNotifications}
      />
    </Notice>
  );
}
