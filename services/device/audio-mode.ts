import { type InterruptionMode, setAudioModeAsync } from 'expo-audio';

/** `setAudioModeAsync` resets every field that is omitted, so each call passes all three. */
export function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}
