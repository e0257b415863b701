import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { openPaywall } from '@/components/ui/navigation';
import { Panel } from '@/components/ui/Panel';
import { PressableScale } from '@/components/ui/PressableScale';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { usePlayingSoundId } from '@/hooks/sounds/use-playing-sound';
import { reportFailure } from '@/hooks/use-data-mutation';
import { usePreference, useUpdatePreference } from '@/hooks/use-preference';
import { canPlaySound } from '@/lib/premium/limits';
import { SOUND_NAMES } from '@/lib/sounds/sound-names';
import type { SoundId } from '@/lib/sounds/sound-preference';

import { SoundTile } from './SoundTile';
import { VolumeSlider } from './VolumeSlider';

type Props = { soundId: SoundId };

const SOUND_DESCRIPTIONS: Record<SoundId, string> = {
  nature: 'A stream and birds',
  lofi: 'Slow beats, soft keys',
  whiteNoise: 'Steady and even',
  rainCafe: 'Rain on the window',
};

export function SoundPanel({ soundId }: Props): ReactNode {
  const styles = useStyles();
  const { isNarrow } = usePageLayout();
  const { audio, haptics } = useServices();
  const volume = usePreference('sound')[soundId];
  const updateVolumes = useUpdatePreference('sound');
  const isPlaying = usePlayingSoundId() === soundId;
  const isLocked = !canPlaySound(useIsPremium(), soundId);
  const name = SOUND_NAMES[soundId];

  function handleToggle(): void {
    if (isLocked) return openPaywall('sounds');
    haptics.play('selection');
    const request = isPlaying ? audio.stopAmbient() : audio.playAmbient(soundId, volume);
    request.catch((error: unknown) => reportFailure(error, `Couldn’t play ${name} right now.`));
  }

  return (
    <Panel style={[styles.panel, isPlaying && styles.playingPanel]}>
      <PressableScale
        role={isLocked ? 'button' : 'switch'}
        aria-label={isLocked ? `${name}, Premium` : name}
        aria-checked={isLocked ? undefined : isPlaying}
        accessibilityHint={SOUND_DESCRIPTIONS[soundId]}
        onPress={handleToggle}
        style={styles.row}
      >
        <SoundTile soundId={soundId} size={isNarrow ? 48 : 60} borderRadius={RADIUS.small} />
        <View style={styles.text}>
          <AppText variant="headline">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {SOUND_DESCRIPTIONS[soundId]}
          </AppText>
        </View>
        <View style={[styles.toggle, isPlaying && styles.playingToggle]}>
          <Icon
            icon={isLocked ? Lock : isPlaying ? Pause : Play}
            color={isPlaying ? 'onPrimary' : 'text'}
            size={17}
            isFilled={!isLocked}
          />
        </View>
      </PressableScale>
      <VolumeSlider
        label={`${name} volume`}
        volume={volume}
        isDisabled={isLocked}
        onChange={(newVolume) => audio.setAmbientVolume(soundId, newVolume)}
        onCommit={(newVolume) => updateVolumes({ [soundId]: newVolume })}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingBottom: 4, gap: 2 },
  playingPanel: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  playingToggle: { backgroundColor: colors.primary },
}));
