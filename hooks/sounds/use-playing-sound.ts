import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { SoundId } from '@/lib/sounds/sound-preference';

export function usePlayingSoundId(): SoundId | null {
  const { audio } = useServices();
  return useSyncExternalStore(audio.subscribe, audio.getPlayingSoundId);
}
