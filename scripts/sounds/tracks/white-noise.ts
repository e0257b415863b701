import { filterLoop } from '../dsp/filter';
import { renderNoise } from '../dsp/noise';
import { createRandom } from '../dsp/random';
import { mapChannels, type Stereo } from '../dsp/signal';

const SEED = 4103;
const LOOP_SECONDS = 32;
const HIGHPASS_FREQUENCY = 35;
const LOWPASS_FREQUENCY = 4200;
// Critical damping gives a gradual roll-off without an audible pitch at the cutoff.
const LOWPASS_Q = 0.5;

export function renderWhiteNoise(): Stereo {
  return mapChannels(renderNoise(createRandom(SEED), LOOP_SECONDS), (channel) =>
    filterLoop(
      filterLoop(channel, 'highpass', HIGHPASS_FREQUENCY),
      'lowpass',
      LOWPASS_FREQUENCY,
      LOWPASS_Q,
    ),
  );
}
