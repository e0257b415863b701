import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { SUPPORT_EMAIL } from '@/constants/app';

type Props = { title: string; message: string; isRetrying?: boolean; onRetry: () => void };

/** Shown in place of the whole app, so it uses neither navigation nor stored data. */
export function FailurePage({ title, message, isRetrying, onRetry }: Props): ReactNode {
  return (
    <Page variant="root">
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <ActionButton label="Retry" isBusy={isRetrying} onPress={onRetry} />
        <AppText selectable variant="caption" color="textSecondary" isCentered>
          Still stuck? Write to {SUPPORT_EMAIL}
        </AppText>
      </EmptyState>
    </Page>
  );
}
