import { writeWav } from './ffmpeg';
import { renderChime } from './tracks/chime';

writeWav(renderChime(), 'assets/sounds/chime.wav');
