import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

const ROUTES = require.context('./app');

type Props = { services: Services };

export function SwitchbackApp({ services }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
