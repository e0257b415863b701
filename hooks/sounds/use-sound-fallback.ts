import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { usePremiumStatus } from '@/hooks/premium/use-entitlement';
import { usePreference } from '@/hooks/use-preference';
import { canPlaySound } from '@/lib/premium/limits';
import type { SoundId } from '@/lib/sounds/sound-preference';

import { usePlayingSoundId } from './use-playing-sound';

const FALLBACK_SOUND_ID = 'nature';

/** Replaces a premium sound when Premium lapses, and restores it if Premium returns meanwhile. */
export function useSoundFallback(): void {
  const { audio } = useServices();
  const volumes = usePreference('sound');
  const playingSoundId = usePlayingSoundId();
  const isPremium = usePremiumStatus().data?.isPremium;
  const replacedSoundIdRef = useRef<SoundId | null>(null);

  const playSound = useEffectEvent((soundId: SoundId) => {
    audio.playAmbient(soundId, volumes[soundId]).catch(console.error);
  });

  useEffect(() => {
    if (isPremium === undefined) return;
    if (playingSoundId !== null && !canPlaySound(isPremium, playingSoundId)) {
      replacedSoundIdRef.current = playingSoundId;
      playSound(FALLBACK_SOUND_ID);
    } else if (playingSoundId !== FALLBACK_SOUND_ID) {
      replacedSoundIdRef.current = null;
    } else if (isPremium && replacedSoundIdRef.current !== null) {
      playSound(replacedSoundIdRef.current);
    }
  }, [isPremium, playingSoundId]);
}
