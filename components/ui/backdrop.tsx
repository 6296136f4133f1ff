import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { gradients } from '@/constants/colors';

interface BackdropProps {
  variant: 'stage' | 'presentation';
}

/** The lit wall behind a figure or an object. Fills its parent. */
export function Backdrop({ variant }: BackdropProps): ReactElement {
  const gradientId = useId();
  const [centerColor, edgeColor] = gradients[variant];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={40} r={78} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
