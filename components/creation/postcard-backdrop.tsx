import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Rect as Frame } from 'react-native-safe-area-context';
import {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { colorTokens, postcardColors } from '@/constants/colors';
import { EXHIBIT_ELEVATION_RAD } from '@/rendering/three/scene/exhibit-framing';

import type { PostcardLayout } from './postcard-layout';

const OUTLINE_GAP = 12;
const STAR_RADIUS = 8;

function getArchPath({ x, y, width, height }: Frame, margin: number): string {
  const radius = width / 2 + margin;
  return `M${x - margin} ${y + height}V${y + width / 2}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${y + height}`;
}

function getStarPath(x: number, y: number): string {
  const curveTo = (dx: number, dy: number): string => `Q${x} ${y} ${x + dx} ${y + dy}`;
  const sides = [
    curveTo(STAR_RADIUS, 0),
    curveTo(0, STAR_RADIUS),
    curveTo(-STAR_RADIUS, 0),
    curveTo(0, -STAR_RADIUS),
  ];
  return `M${x} ${y - STAR_RADIUS}${sides.join('')}`;
}

/** The blue wall, the lit arch and the plinth. Fills the window. */
export function PostcardBackdrop({ arch, plinth }: PostcardLayout): ReactElement {
  const gradientId = useId();
  const plinthRadius = plinth.width / 2;

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id={`${gradientId}-arch`}
          cx={arch.x + arch.width * 0.52}
          cy={(arch.y + plinth.y) / 2}
          r={Math.max(arch.width, plinth.y - arch.y) * 0.62}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={postcardColors.archCenter} />
          <Stop offset={1} stopColor={postcardColors.archEdge} />
        </RadialGradient>
        <LinearGradient id={`${gradientId}-plinth`}>
          <Stop offset={0} stopColor={postcardColors.plinthSide} />
          <Stop offset={0.3} stopColor={postcardColors.plinthTop} />
          <Stop offset={1} stopColor={postcardColors.plinthShade} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={postcardColors.wall} />
      <Path d={getArchPath(arch, 0)} fill={`url(#${gradientId}-arch)`} />
      <Path d={getArchPath(arch, OUTLINE_GAP)} fill="none" stroke={postcardColors.ornament} />
      <Path d={getStarPath(arch.x + STAR_RADIUS, arch.y)} fill={colorTokens.goldLight} />
      <Path
        d={getStarPath(arch.x + arch.width - STAR_RADIUS, arch.y)}
        fill={colorTokens.goldLight}
      />
      <Rect {...plinth} fill={`url(#${gradientId}-plinth)`} />
      <Ellipse
        cx={plinth.x + plinthRadius}
        cy={plinth.y}
        rx={plinthRadius}
        ry={plinthRadius * Math.sin(EXHIBIT_ELEVATION_RAD)}
        fill={postcardColors.plinthTop}
      />
    </Svg>
  );
}
