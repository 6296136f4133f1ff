import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import type { Vector3Tuple } from 'three';

import { colorTokens } from '@/constants/colors';
import { RETICLE_RADIUS_M } from '@/domain/tracking/figure-anchor';
import { projectSphere, type ArCamera } from '@/domain/tracking/marker-geometry';

const WALL_COLOR = '#CFC7BA';
const TILE_COLORS = ['#8A6A4A', '#7F6143', '#937252', '#785A3E', '#866647'];
const TILE_SIZE_M = 0.25;
const TILES_PER_SIDE = 14;
const RETICLE_SEGMENT_COUNT = 48;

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

const RETICLE = Array.from({ length: RETICLE_SEGMENT_COUNT }, (_, index): Vector3Tuple => {
  const angle = (2 * Math.PI * index) / RETICLE_SEGMENT_COUNT;
  return [RETICLE_RADIUS_M * Math.cos(angle), 0, RETICLE_RADIUS_M * Math.sin(angle)];
});

interface FakeRoomProps {
  camera: ArCamera;
  hasReticle: boolean;
}

/** A parquet floor in the perspective of `camera`, with the reticle at the world's origin. */
export function FakeRoom({ camera, hasReticle }: FakeRoomProps): ReactElement {
  // A polygon with a vertex behind the camera is left out.
  const projectPolygon = (vertices: Vector3Tuple[]): string => {
    const points = vertices.flatMap((vertex) => projectSphere(vertex, 0, camera) ?? []);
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
          points={projectPolygon(RETICLE)}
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
