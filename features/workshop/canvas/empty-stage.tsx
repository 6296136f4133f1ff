import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, LinearGradient, Path, Polygon, Stop, Svg } from 'react-native-svg';
import { Vector3 } from 'three';
import { useStore } from 'zustand';

import { colorTokens } from '@/constants/colors';
import { projectSphere, type ProjectedSphere } from '@/domain/figure/projection';
import { getViewport } from '@/features/workshop/editor/editor-state';
import { useWorkshop } from '@/features/workshop/workshop-context';

const FIRST_PART_AREA = { center: new Vector3(), radius: 0.07 };
/** In radii of FIRST_PART_AREA. */
const SPOTLIGHT_BASE_HALF_WIDTH = 2.3;
/** A four-pointed star of radius 1. */
const SPARKLE_PATH = 'M0 -1Q0.15 -0.15 1 0Q0.15 0.15 0 1Q-0.15 0.15 -1 0Q-0.15 -0.15 0 -1Z';
/** In radii of FIRST_PART_AREA, from its centre. */
const SPARKLES = [
  { x: 0, y: -1.1, size: 0.32, color: colorTokens.gold },
  { x: 0.65, y: -1.7, size: 0.17, color: colorTokens.goldLight },
  { x: -0.55, y: -1.8, size: 0.12, color: colorTokens.goldLight },
];

function useFirstPartArea(): (ProjectedSphere & { elevation: number }) | null {
  const state = useStore(useWorkshop().displayStore);
  const viewport = getViewport(state);
  const area = viewport && projectSphere(viewport, FIRST_PART_AREA);
  return area && { ...area, elevation: state.stageCamera.elevation };
}

/** A beam of light behind the empty plinth. */
export function StageSpotlight(): ReactElement | null {
  const area = useFirstPartArea();
  if (!area) {
    return null;
  }
  const { x, y, radius } = area;
  const baseHalfWidth = SPOTLIGHT_BASE_HALF_WIDTH * radius;
  const corners = [x - radius, 0, x + radius, 0, x + baseHalfWidth, y, x - baseHalfWidth, y];

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="spotlight" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colorTokens.card} stopOpacity={0} />
            <Stop offset={0.25} stopColor={colorTokens.card} stopOpacity={0.9} />
            <Stop offset={1} stopColor={colorTokens.card} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        <Polygon points={corners.join(' ')} fill="url(#spotlight)" />
      </Svg>
    </View>
  );
}

/** Marks where the first part will stand. */
export function FirstPartMarker(): ReactElement | null {
  const area = useFirstPartArea();
  if (!area) {
    return null;
  }
  const { x, y, radius, elevation } = area;

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Ellipse
          cx={x}
          cy={y}
          rx={radius}
          ry={radius * Math.sin(elevation)}
          fill={colorTokens.goldBackground}
          stroke={colorTokens.gold}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
        {SPARKLES.map((sparkle) => (
          <Path
            key={sparkle.y}
            d={SPARKLE_PATH}
            fill={sparkle.color}
            transform={`translate(${x + sparkle.x * radius} ${y + sparkle.y * radius}) scale(${sparkle.size * radius})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
