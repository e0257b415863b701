import { sumValues } from './period-summary';

type Rectangle = { x: number; y: number; width: number; height: number };
export type BarPlot = { width: number; height: number; maxValue: number };

const MAX_HEAT_LEVEL = 4;

const TICK_STEPS_MIN = [10, 15, 30, 60];
const MAX_TICK_COUNT = 4;
const MIN_AXIS_MINUTES = 30;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 3;
const SEGMENT_GAP = 1.5;

/** Evenly spaced round values, in minutes; the last is at least `maxMinutes`. */
export function calculateAxisTicks(maxMinutes: number): number[] {
  const axisMinutes = Math.max(maxMinutes, MIN_AXIS_MINUTES);
  const minimumStep = axisMinutes / MAX_TICK_COUNT;
  const step =
    TICK_STEPS_MIN.find((value) => value >= minimumStep) ?? Math.ceil(minimumStep / 60) * 60;
  return Array.from({ length: Math.ceil(axisMinutes / step) }, (_, index) => (index + 1) * step);
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** An SVG subpath. Joining many into one path keeps a chart to a few native views. */
export function createRectanglePath({ x, y, width, height }: Rectangle, maxRadius: number): string {
  const radius = roundCoordinate(Math.min(maxRadius, width / 2, height / 2));
  const innerWidth = roundCoordinate(width - 2 * radius);
  const innerHeight = roundCoordinate(height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${roundCoordinate(x + radius)} ${roundCoordinate(y)}` +
    `h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

/** For each stack, one rectangle for each of its values from the bottom up; null for a 0. */
export function layOutBars(stacks: number[][], plot: BarPlot): (Rectangle | null)[][] {
  const slotWidth = plot.width / stacks.length;
  const width = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return stacks.map((values, barIndex) => {
    const total = sumValues(values);
    const barHeight = Math.max((total / plot.maxValue) * plot.height, MIN_BAR_HEIGHT);
    const x = (barIndex + 0.5) * slotWidth - width / 2;
    let y = plot.height;
    return values.map((value) => {
      if (value === 0) return null;
      const height = (value / total) * barHeight;
      // The gap comes out of the segment's lower edge, so the top of the bar stays to scale.
      const gap = y === plot.height ? 0 : Math.min(SEGMENT_GAP, height / 2);
      y -= height;
      return { x, y, width, height: height - gap };
    });
  });
}

/** 0 only for a `value` of 0, so that any study is visible. */
export function getHeatLevel(value: number, maxValue: number): number {
  return value === 0 ? 0 : Math.ceil((value / maxValue) * MAX_HEAT_LEVEL);
}
