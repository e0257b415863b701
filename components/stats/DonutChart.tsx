import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Slice } from '@/lib/stats/period-summary';

type Props = { slices: Pick<Slice, 'color' | 'minutes'>[] };

const SIZE = 104;
const RADIUS = SIZE / 2;
const RING = { innerRadius: RADIUS - 16, outerRadius: RADIUS };

const layOutSlices = pie<Props['slices'][number]>()
  .value(({ minutes }) => minutes)
  .sortValues(null)
  .padAngle(0.04);
const createArcPath = arc().cornerRadius(4);

export function DonutChart({ slices }: Props): ReactNode {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
      {layOutSlices(slices).map((angles, index) => (
        <Path
          key={index}
          d={createArcPath({ ...angles, ...RING }) ?? ''}
          fill={angles.data.color}
        />
      ))}
    </Svg>
  );
}
