import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { type BarPlot, createRectanglePath, layOutBars } from '@/lib/stats/chart-geometry';

type Props = {
  /** For each bar, one value for each of `colors`. */
  stacks: number[][];
  colors: string[];
  plot: BarPlot;
  opacity?: number;
};

const MAX_RADIUS = 6;

/** Stacked bars as one SVG path for each colour. */
export function BarPaths({ stacks, colors, plot, opacity }: Props): ReactNode {
  const bars = layOutBars(stacks, plot);
  return colors.map((color, seriesIndex) => (
    <Path
      key={seriesIndex}
      fill={color}
      fillOpacity={opacity}
      d={bars
        .flatMap((segments) => segments[seriesIndex] ?? [])
        .map((segment) => createRectanglePath(segment, Math.min(MAX_RADIUS, segment.width / 3)))
        .join('')}
    />
  ));
}
