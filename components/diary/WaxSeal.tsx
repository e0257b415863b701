import { type ReactNode, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { LOGO_MOUNTAIN_PATH, LOGO_TRAIL_PATH } from '@/constants/logo';

import { ENVELOPE_COLORS, WAX_COLORS } from './stationery-colors';

export type SealPart = 'whole' | 'left' | 'right';

type Props = { size: number; part?: SealPart };

const WAX_PATH =
  'M32 3c5-1 8 2 12 3s8 3 10 8 5 7 6 12-1 8-1 12-3 8-6 11-5 7-10 8-8 3-13 2-8-2-12-4-7-5-9-10-5-7-5-12 2-8 3-12 3-8 7-11 6-5 10-6 5 0 8-1z';

// The halves overlap slightly, so no seam shows while they touch.
const CLIP_PATHS: Record<SealPart, string> = {
  whole: 'M0 0h64v64H0z',
  left: 'M0 0h36l-6 15 7 9-8 11 7 10-5 19H0z',
  right: 'M64 0H35l-6 15 7 9-8 11 7 10-5 19h34z',
};

export function WaxSeal({ size, part = 'whole' }: Props): ReactNode {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CLIP_PATHS[part]} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} strokeLinecap="round" strokeLinejoin="round">
        <Path d={WAX_PATH} fill={ENVELOPE_COLORS.shadow} transform="translate(1 4)" />
        <Path d={WAX_PATH} fill={WAX_COLORS.shade} transform="translate(0 1.5)" />
        <Path d={WAX_PATH} fill={WAX_COLORS.base} />
        <Circle cx={32} cy={32} r={20.5} fill={WAX_COLORS.highlight} />
        <Circle cx={32} cy={30.5} r={20.5} fill={WAX_COLORS.shade} />
        <Circle cx={32} cy={31.6} r={19.6} fill={WAX_COLORS.center} />
        <Path
          d="M10 21a24 24 0 0 1 12-12"
          fill="none"
          stroke={WAX_COLORS.highlight}
          strokeWidth={1.6}
        />
        <G transform="translate(19.2 15.4) scale(.4)" strokeWidth={5}>
          <Path d={LOGO_MOUNTAIN_PATH} fill={WAX_COLORS.emblem} stroke={WAX_COLORS.emblem} />
          <Path d={LOGO_TRAIL_PATH} fill="none" stroke={WAX_COLORS.center} />
        </G>
      </G>
    </Svg>
  );
}
