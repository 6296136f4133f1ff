import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { OBJECT_COUNT, type AssetId } from '@/domain/content';

const SIZE = 104;
const STROKE_WIDTH = 9;

interface ProgressRingsProps {
  foundCount: number;
  collectedCount: number;
  centerImage?: AssetId;
}

export function ProgressRings({
  foundCount,
  collectedCount,
  centerImage,
}: ProgressRingsProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.rings}>
        <Svg width={SIZE} height={SIZE}>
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
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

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
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG stroke starts at three o'clock.
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  center: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  centerImage: { width: 40, height: 40 },
});
