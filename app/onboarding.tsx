import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { useUpdatePreference } from '@/hooks/use-preference';

export default function OnboardingRoute(): ReactNode {
  const updateAppPreference = useUpdatePreference('app');
  return (
    <Page variant="tab" title="Switchback">
      <ActionButton label="Continue" onPress={() => updateAppPreference({ onboarded: true })} />
    </Page>
  );
}
