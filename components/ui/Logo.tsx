import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_MOUNTAIN_PATH, LOGO_TRAIL_PATH } from '@/constants/logo';

type Props = { size: number; color: string; trailColor: string };

export function Logo({ size, color, trailColor }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d={LOGO_MOUNTAIN_PATH}
        fill={color}
        stroke={color}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d={LOGO_TRAIL_PATH}
        fill="none"
        stroke={trailColor}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
