import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { Vector3, type Vector3Tuple } from 'three';

import { colorTokens } from '@/constants/colors';
import { projectPoint, type Viewport } from '@/domain/figure/projection';
import { FLOOR_RING_POINTS } from '@/domain/tracking/figure-anchor';

const WALL_COLOR = '#CFC7BA';
const TILE_COLORS = ['#8A6A4A', '#7F6143', '#937252', '#785A3E', '#866647'];
const TILE_SIZE_M = 0.25;
const TILES_PER_SIDE = 14;

const TILES = Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index): Vector3Tuple[] => {
  const x = ((index % TILES_PER_SIDE) - TILES_PER_SIDE / 2) * TILE_SIZE_M;
  const z = (Math.floor(index / TILES_PER_SIDE) - TILES_PER_SIDE / 2) * TILE_SIZE_M;
  return [
    [x, 0, z],
    [x + TILE_SIZE_M, 0, z],
    [x + TILE_SIZE_M, 0, z + TILE_SIZE_M],
    [x, 0, z + TILE_SIZE_M],
  ];
});

interface FakeRoomProps {
  viewport: Viewport;
  hasReticle: boolean;
}

/** A parquet floor in the perspective of `viewport`, with the reticle at the world's origin. */
export function FakeRoom({ viewport, hasReticle }: FakeRoomProps): ReactElement {
  // A polygon with a vertex behind the camera is left out.
  const projectPolygon = (vertices: Vector3Tuple[]): string => {
    const points = vertices.flatMap(
      (vertex) => projectPoint(viewport, new Vector3(...vertex)) ?? [],
    );
    return points.length === vertices.length ? points.map(({ x, y }) => `${x},${y}`).join(' ') : '';
  };

  return (
    <Svg width="100%" height="100%" style={[StyleSheet.absoluteFill, styles.room]}>
      {TILES.map(projectPolygon).map((points, index) => {
        const color = TILE_COLORS[(index * index + index * 3) % TILE_COLORS.length];
        return points !== '' && <Polygon key={index} points={points} fill={color} stroke={color} />;
      })}
      {hasReticle && (
        <Polygon
          points={projectPolygon(FLOOR_RING_POINTS)}
          fill="none"
          stroke={colorTokens.goldLight}
          strokeWidth={4}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  room: { backgroundColor: WALL_COLOR },
});
