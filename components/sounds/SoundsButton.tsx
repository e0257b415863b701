import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { usePlayingSoundId } from '@/hooks/sounds/use-playing-sound';
import { SOUND_NAMES } from '@/lib/sounds/sound-names';

import { SoundTile } from './SoundTile';

function openSounds(): void {
  router.navigate('/sounds');
}

/** A header button that opens Sounds. While a sound plays, it shows that sound's artwork. */
export function SoundsButton(): ReactNode {
  const soundId = usePlayingSoundId();
  if (soundId === null) return <IconButton icon={Headphones} label="Sounds" onPress={openSounds} />;
  return (
    <PressableScale aria-label={`Sounds, playing ${SOUND_NAMES[soundId]}`} onPress={openSounds}>
      <SoundTile soundId={soundId} size={MIN_TOUCH_SIZE} borderRadius={MIN_TOUCH_SIZE / 2} />
    </PressableScale>
  );
}
