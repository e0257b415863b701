import { createTrailPath, getTrailPosition } from '@/lib/goals/trail';

export const TRAIL_COLOR = '#FF8A3D';
export const CLIMBER_COLOR = '#FFFFFF';

export const MOUNTAIN_PALETTES = {
  dark: {
    skyTop: '#12162B',
    skyMiddle: '#46405F',
    skyBottom: '#D98A5F',
    sun: '#FFC79A',
    farRidge: '#57506E',
    nearRidge: '#39364F',
    shadedFace: '#2B2B3F',
    litFace: '#4B4A63',
    shadedSnow: '#B3AEC4',
    litSnow: '#F0E6DF',
    trees: '#1B1B26',
    flagpole: '#FFFFFF',
  },
  light: {
    skyTop: '#BBD3E6',
    skyMiddle: '#EBDDD3',
    skyBottom: '#FBD9B5',
    sun: '#FFF6E6',
    farRidge: '#C4BFD0',
    nearRidge: '#A3A4BC',
    shadedFace: '#62678A',
    litFace: '#8388A6',
    shadedSnow: '#D9DCEB',
    litSnow: '#FFFFFF',
    trees: '#454A66',
    flagpole: '#454A66',
  },
};

/** The mountain and its trail lie between x = 0 and this value. */
export const MOUNTAIN_WIDTH = 390;

// The stars, ridges and ground repeat to either side, so that the scene fills a tablet's width.
const TILE_WIDTH = 800;
const TILE_COUNT = 5;
export const ARTWORK_WIDTH = TILE_WIDTH * TILE_COUNT;
export const ARTWORK_LEFT = (MOUNTAIN_WIDTH - ARTWORK_WIDTH) / 2;

/** `tilePath` is relative and moves `TILE_WIDTH` to the right. The middle tile starts at x = -200. */
function createTiledPath(startY: number, tilePath: string): string {
  return `M-1800 ${startY}${tilePath.repeat(TILE_COUNT)}`;
}

function createLayerPath(startY: number, tilePath: string): string {
  return `${createTiledPath(startY, tilePath)}V1000H${ARTWORK_LEFT}V${startY}Z`;
}

/** Each offset is from the previous star; a round line cap draws the star itself. */
function createStarPath(offsets: string): string {
  return createTiledPath(0, `m${offsets.replaceAll(',', 'h.1m')}`);
}

function createTreePath([x, y, scale]: [number, number, number]): string {
  const offsets = [6, 11, -2.5, 0, 5.5, 16, -18, 0, 5.5, -16, -2.5, 0];
  return `M${x} ${y}l${offsets.map((offset) => offset * scale).join(' ')}z`;
}

const TREES: [x: number, y: number, scale: number][] = [
  [-20, 433, 1.5],
  [14, 426, 1.7],
  [38, 444, 1.3],
  [330, 440, 1.4],
  [354, 423, 1.9],
  [378, 433, 1.5],
  [410, 426, 1.7],
];

export const MOUNTAIN_PATHS = {
  faintStars: createStarPath(
    '30 70,83-50,42 84,17-62,37 63,18-38,26 46,18-79,11-32,16 85,49 59,33-127,25 45,48-60,10 5,40 90,42 54,30-97,29 48,32-64,26 23,60 70,45-110,33-23',
  ),
  brightStars: createStarPath(
    '70 140,120-110,44 80,42 41,44-107,129-10,26 115,75-125,62 60,110 30,78-114',
  ),
  farRidge: createLayerPath(330, 'l90-80 60 50 50-30 44-34 52 54 204 10 56-42 54 38 70-56 120 90'),
  nearRidge: createLayerPath(390, 'l110-70 70 30 56-44 74 64 210-20 52-34 68 44 80-40 80 70'),
  shadedFace:
    'M205 118 168 166 150 204 118 236 92 296 52 344 10 420-60 500H470L392 410 350 352 318 282 284 246 258 186Z',
  litFace:
    'M205 118 214 176 202 226 228 290 214 360 250 430 240 500H470L392 410 350 352 318 282 284 246 258 186Z',
  shadedSnow: 'M205 118 168 166 155 194 176 184 188 204 200 188 210 194 214 176Z',
  litSnow: 'M205 118 214 176 210 194 226 184 240 206 250 192 264 200 258 186Z',
  trail: createTrailPath(getTrailPosition(1)),
  trees: TREES.map(createTreePath).join(''),
  ground: createLayerPath(470, 'q200-14 320 6t270-10c100-20 140 9 210 4'),
};
