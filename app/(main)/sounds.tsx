import type { ReactNode } from 'react';

import { SoundPanel } from '@/components/sounds/SoundPanel';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { SOUND_IDS } from '@/lib/sounds/sound-preference';

export default function SoundsRoute(): ReactNode {
  return (
    <Page title="Sounds">
      {SOUND_IDS.map((soundId) => (
        <SoundPanel key={soundId} soundId={soundId} />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        Keeps playing when your screen is off.
      </AppText>
    </Page>
  );
}
