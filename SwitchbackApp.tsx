import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

// One element for every render: when `ExpoRoot` renders again, it remounts all screens.
const ROUTER = <ExpoRoot context={require.context('./app')} />;

type Props = { services: Services };

export function SwitchbackApp({ services }: Props): ReactNode {
  return <AppProviders services={services}>{ROUTER}</AppProviders>;
}
