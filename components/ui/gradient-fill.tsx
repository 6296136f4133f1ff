import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/constants/colors';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { primary: { x: 1, y: 0 }, activeDisc: { x: 1, y: 1 }, gold: { x: 1, y: 1 } };

export type GradientName = keyof typeof END_POINTS;

interface GradientFillProps {
  name: GradientName;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function GradientFill({ name }: GradientFillProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START_POINT}
      end={END_POINTS[name]}
      style={StyleSheet.absoluteFill}
    />
  );
}
