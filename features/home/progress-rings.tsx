import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { OBJECT_COUNT } from '@/domain/content';

const VIEW_BOX_SIZE = 104;
const STROKE_WIDTH = 12;

interface ProgressRingsProps {
  size: number;
  foundCount: number;
  collectedCount: number;
}

export function ProgressRings({
  size,
  foundCount,
  collectedCount,
}: ProgressRingsProps): ReactElement {
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Ring radius={45} color={colorTokens.gold} count={foundCount} />
        <Ring radius={28} color={colorTokens.text} count={collectedCount} />
      </Svg>
    </View>
  );
}

interface RingProps {
  radius: number;
  color: string;
  count: number;
}

function Ring({ radius, color, count }: RingProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: VIEW_BOX_SIZE / 2,
    cy: VIEW_BOX_SIZE / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <>
      <Circle {...circle} stroke={colorTokens.control} />
      {count > 0 && (
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[(circumference * count) / OBJECT_COUNT, circumference]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // An SVG stroke starts at three o'clock.
  rings: { transform: [{ rotate: '-90deg' }] },
});
