import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import { createRectanglePath, getHeatLevel } from '@/lib/stats/chart-geometry';

type HeatCell = { x: number; y: number; value: number };

type Props = {
  cells: HeatCell[];
  cellSize: number;
  width: number;
  height: number;
  /** Round, and faint enough for text on top. */
  isBackdrop?: boolean;
};

const LEVEL_OPACITIES = [0.07, 0.26, 0.46, 0.68, 0.92];
const BACKDROP_LEVEL_OPACITIES = [0, 0.06, 0.12, 0.19, 0.27];

/** Squares shaded by value, as one SVG path for each shade. */
export function HeatCells({ cells, cellSize, width, height, isBackdrop }: Props): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(...cells.map(({ value }) => value));
  const radius = cellSize * (isBackdrop ? 0.5 : 0.28);
  return (
    <Svg aria-hidden width={width} height={height}>
      {(isBackdrop ? BACKDROP_LEVEL_OPACITIES : LEVEL_OPACITIES).map((opacity, level) => (
        <Path
          key={level}
          fill={colors.text}
          fillOpacity={opacity}
          d={cells
            .filter(({ value }) => getHeatLevel(value, maxValue) === level)
            .map(({ x, y }) =>
              createRectanglePath({ x, y, width: cellSize, height: cellSize }, radius),
            )
            .join('')}
        />
      ))}
    </Svg>
  );
}
