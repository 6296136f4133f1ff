import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import celebration from '@/assets/lottie/celebration.json';
import { LottieAnimation } from '@/components/lottie-animation';
import { ObjectCircle } from '@/components/object-circle';
import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { colorTokens, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import type { Size } from '@/domain/size';
import { useLayoutSize } from '@/hooks/use-layout-size';

/** Relative to the ring's size. */
const SIZE_RATIOS = { medal: 0.44, count: 0.2, caption: 0.036, confetti: 1.3, rays: 2.4 };
const LINE_HEIGHT_RATIO = 1.15;
const RAY_COUNT = 24;
/** Every second sector of a circle with radius 1. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const [start, end] = [index, index + 0.5].map((step) => {
    const angleRad = (2 * Math.PI * step) / RAY_COUNT;
    return `${Math.sin(angleRad).toFixed(3)} ${Math.cos(angleRad).toFixed(3)}`;
  });
  return `M0 0L${start}L${end}Z`;
}).join('');

/** The objects appear one after another around their count, clockwise. Fills its parent. */
export function ObjectRing(): ReactElement {
  const [container, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.container]}>
      {container && <SizedRing size={Math.min(container.width, container.height)} />}
    </View>
  );
}

function SizedRing({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { objects } = useContent();
  const getSquareStyle = (ratio: number): Size => ({
    width: size * ratio,
    height: size * ratio,
  });
  const getFontStyle = (ratio: number): { fontSize: number; lineHeight: number } => ({
    fontSize: size * ratio,
    lineHeight: size * ratio * LINE_HEIGHT_RATIO,
  });

  return (
    <View style={[styles.container, getSquareStyle(1)]}>
      <Rays />
      <LottieAnimation
        source={celebration}
        style={[styles.layer, getSquareStyle(SIZE_RATIOS.confetti)]}
      />
      <View style={[styles.container, styles.medal, getSquareStyle(SIZE_RATIOS.medal)]}>
        <GradientFill name="primary" />
        <AppText
          variant="display"
          color="goldLight"
          allowFontScaling={false}
          style={getFontStyle(SIZE_RATIOS.count)}
        >
          {objects.length}
        </AppText>
        <AppText
          variant="overline"
          color="textOnDark"
          allowFontScaling={false}
          style={getFontStyle(SIZE_RATIOS.caption)}
        >
          {t('ending.ofAllFound')}
        </AppText>
      </View>
      <ObjectCircle size={size} />
    </View>
  );
}

/** Enlarged by a transform: Android draws an SVG into a bitmap of its layout size. */
function Rays(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.rays]}>
      <Svg width="100%" height="100%" viewBox="-1 -1 2 2">
        <Defs>
          <RadialGradient id="rays" cx={0} cy={0} r={1} gradientUnits="userSpaceOnUse">
            <Stop offset={0.2} stopColor={colorTokens.card} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colorTokens.card} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={1} fill="url(#rays)" />
        <Path d={RAYS_PATH} fill="url(#rays)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  rays: { transform: [{ scale: SIZE_RATIOS.rays }] },
  medal: {
    borderWidth: 5,
    borderColor: colorTokens.card,
    borderRadius: radii.pill,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
});
