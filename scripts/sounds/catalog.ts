import { join } from 'node:path';

import type { Stereo } from './dsp/signal';
import { renderLofi } from './tracks/lofi';
import { renderNature } from './tracks/nature';
import { renderRainCafe } from './tracks/rain-cafe';
import { renderWhiteNoise } from './tracks/white-noise';

export const CHIME_PATH = 'assets/sounds/chime.wav';
export const AMBIENT_DIRECTORY = 'assets/sounds/ambient';
export const TARGET_LUFS = -23;

export type AmbientLoop = { name: string; minimumSeconds: number; renderLoop: () => Stereo };

export const AMBIENT_LOOPS: AmbientLoop[] = [
  { name: 'nature', minimumSeconds: 90, renderLoop: renderNature },
  { name: 'lofi', minimumSeconds: 90, renderLoop: renderLofi },
  { name: 'white-noise', minimumSeconds: 20, renderLoop: renderWhiteNoise },
  { name: 'rain-cafe', minimumSeconds: 90, renderLoop: renderRainCafe },
];

export function getLoopPath({ name }: AmbientLoop): string {
  return join(AMBIENT_DIRECTORY, `${name}.m4a`);
}
