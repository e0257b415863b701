import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors, useThemeScheme } from '@/context/ThemeContext';

import {
  ARTWORK_LEFT,
  ARTWORK_WIDTH,
  CLIMBER_COLOR,
  MOUNTAIN_PALETTES,
  MOUNTAIN_PATHS,
  TRAIL_COLOR,
} from './mountain-artwork';

type Props = { viewBox: string; hasFlag?: boolean; groundColor?: string };

/** Every part of the scene that does not move. */
export function MountainBackdrop({ viewBox, hasFlag, groundColor }: Props): ReactNode {
  const scheme = useThemeScheme();
  const palette = MOUNTAIN_PALETTES[scheme];
  const { background } = useColors();
  const skyId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} gradientUnits="userSpaceOnUse" x1={0} y1={-20} x2={0} y2={344}>
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.6} stopColor={palette.skyMiddle} />
          <Stop offset={1} stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect
        x={ARTWORK_LEFT}
        y={-1000}
        width={ARTWORK_WIDTH}
        height={1400}
        fill={`url(#${skyId})`}
      />
      {scheme === 'dark' && (
        <G stroke={CLIMBER_COLOR} strokeLinecap="round">
          <Path d={MOUNTAIN_PATHS.faintStars} strokeWidth={1.4} strokeOpacity={0.4} />
          <Path d={MOUNTAIN_PATHS.brightStars} strokeWidth={2.2} strokeOpacity={0.65} />
        </G>
      )}
      <Circle cx={326} cy={252} r={34} fill={palette.sun} />
      <Path d={MOUNTAIN_PATHS.farRidge} fill={palette.farRidge} />
      <Path d={MOUNTAIN_PATHS.nearRidge} fill={palette.nearRidge} />
      <Path d={MOUNTAIN_PATHS.shadedFace} fill={palette.shadedFace} />
      <Path d={MOUNTAIN_PATHS.litFace} fill={palette.litFace} />
      <Path d={MOUNTAIN_PATHS.shadedSnow} fill={palette.shadedSnow} />
      <Path d={MOUNTAIN_PATHS.litSnow} fill={palette.litSnow} />
      <Path
        d={MOUNTAIN_PATHS.trail}
        fill="none"
        stroke={CLIMBER_COLOR}
        strokeOpacity={0.55}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      {hasFlag && (
        <>
          <Path d="M219 76l29 10-29 11z" fill={TRAIL_COLOR} />
          <Path d="M218 136V75" stroke={palette.flagpole} strokeWidth={2.5} strokeLinecap="round" />
        </>
      )}
      <Path d={MOUNTAIN_PATHS.trees} fill={palette.trees} />
      <Path d={MOUNTAIN_PATHS.ground} fill={groundColor ?? background} />
    </Svg>
  );
}
