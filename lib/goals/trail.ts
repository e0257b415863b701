type Point = { x: number; y: number };

export type TrailPosition = Point & {
  /** 1 when the trail leads to the right here, -1 when it leads to the left. */
  direction: 1 | -1;
  /** The start of the trail and every bend up to this position. */
  passedPoints: Point[];
};

const TRAIL_START: Point = { x: 70, y: 452 };

/** The ends of the trail's segments, in the coordinates of the mountain artwork. */
const SEGMENT_ENDS: Point[] = [
  { x: 292, y: 404 },
  { x: 120, y: 346 },
  { x: 268, y: 296 },
  { x: 158, y: 246 },
  { x: 236, y: 204 },
  { x: 190, y: 164 },
  { x: 205, y: 122 },
];

const SEGMENTS = SEGMENT_ENDS.map((end, index) => {
  const start = SEGMENT_ENDS[index - 1] ?? TRAIL_START;
  return { start, end, length: Math.hypot(end.x - start.x, end.y - start.y) };
});

export const TRAIL_LENGTH = SEGMENTS.reduce((total, { length }) => total + length, 0);

/** The position at `progress`, from 0 to 1, of the trail's length. */
export function getTrailPosition(progress: number): TrailPosition {
  'worklet';
  const position: TrailPosition = { ...TRAIL_START, direction: 1, passedPoints: [] };
  let remainingLength = progress * TRAIL_LENGTH;
  for (const { start, end, length } of SEGMENTS) {
    if (remainingLength < 0) break;
    const fraction = Math.min(remainingLength / length, 1);
    position.x = start.x + (end.x - start.x) * fraction;
    position.y = start.y + (end.y - start.y) * fraction;
    position.direction = end.x > start.x ? 1 : -1;
    position.passedPoints.push(start);
    remainingLength -= length;
  }
  return position;
}

/** The SVG path from the start of the trail to `position`. */
export function createTrailPath(position: TrailPosition): string {
  'worklet';
  return `M${[...position.passedPoints, position].map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** The SVG path of a circle at each point that `position` has passed. */
export function createMarkerPath({ passedPoints }: TrailPosition): string {
  'worklet';
  return passedPoints.map(({ x, y }) => `M${x - 4} ${y}a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z`).join('');
}
