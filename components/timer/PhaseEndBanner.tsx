import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { openRoute } from '@/components/ui/open-route';
import { useColors } from '@/context/ThemeContext';
import type { PhaseEndAnnouncement } from '@/hooks/timer/use-phase-end-announcement';
import type { Timer } from '@/hooks/timer/use-timer';

type Props = PhaseEndAnnouncement & {
  timer: Timer;
  hasTimerControls: boolean;
  onStart: () => void;
};

const DURATION_MS = 8000;

/** On a screen without timer controls, a stopped timer's banner stays and can start the next phase. */
export function PhaseEndBanner({
  title,
  body,
  timer,
  hasTimerControls,
  onStart,
  onDismiss,
}: Props): ReactNode {
  const colors = useColors();
  const isWork = timer.phase === 'work';
  const canStart = timer.status === 'stopped' && !hasTimerControls;

  function handlePress(): void {
    onDismiss();
    if (!hasTimerControls) openRoute('/');
  }

  return (
    <Banner
      title={title}
      message={body}
      leading={
        canStart ? (
          <IconButton
            icon={Play}
            label={isWork ? 'Start next session' : 'Start break'}
            variant="primary"
            onPress={onStart}
          />
        ) : (
          <IconTile icon={isWork ? TimerIcon : Check} tint={colors.success} />
        )
      }
      durationMs={canStart ? null : DURATION_MS}
      onPress={handlePress}
      onDismiss={onDismiss}
    />
  );
}
