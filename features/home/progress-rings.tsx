import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { OBJECT_COUNT, type AssetId } from '@/domain/content';

const VIEW_BOX_SIZE = 104;
const STROKE_WIDTH = 9;

interface ProgressRingsProps {
  size: number;
  foundCount: number;
  collectedCount: number;
  centerImage?: AssetId;
}

export function ProgressRings({
  size,
  foundCount,
  collectedCount,
  centerImage,
}: ProgressRingsProps): ReactElement {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.rings}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Ring radius={47} color={colorTokens.gold} count={foundCount} />
          <Ring radius={34} color={colorTokens.text} count={collectedCount} />
        </Svg>
      </View>
      <LinearGradient colors={[colorTokens.card, colorTokens.goldBackground]} style={styles.center}>
        {centerImage === undefined ? (
          <Icon name="sparkles" color="gold" />
        ) : (
          <Image source={centerImage} style={styles.centerImage} />
        )}
      </LinearGradient>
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
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG stroke starts at three o'clock.
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  center: {
    width: '50%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  centerImage: { width: '76%', height: '76%' },
});
