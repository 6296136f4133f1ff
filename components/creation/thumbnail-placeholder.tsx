import { useId, type ReactElement } from 'react';
import { Defs, Ellipse, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { sceneColors } from '@/constants/colors';

const CLOTH_OUTLINE =
  'M40 20C33 20 30 25 29.5 32C29 38 24 39 23 46C22 56 23 68 19.5 81C22 84 25 82.5 28 85' +
  'C32 88 35 84.5 39 86C44 88 47 84.5 51 85.5C55 86 57 83 60.5 81C57 69 59 57 57.5 49' +
  'C56 41 51.5 39 50.5 32C49.5 25 47 20 40 20Z';
const CLOTH_FOLDS =
  'M33 38C29 52 30 68 28 85C32 70 31 54 33 38Z' +
  'M40 42C38 56 40 70 39 86C43 71 40 57 40 42Z' +
  'M47 36C50 52 48 68 51 85.5C52 68 52 51 47 36Z';

/** A sculpture under a cloth, in place of a thumbnail that is not rendered yet. */
export function ThumbnailPlaceholder(): ReactElement {
  const gradientId = useId();
  const shading = `url(#${gradientId})`;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 100">
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.25} stopColor={sceneColors.plinth} />
          <Stop offset={1} stopColor={sceneColors.plinthShade} />
        </LinearGradient>
      </Defs>
      <Rect x={14} y={84} width={52} height={16} fill={shading} />
      <Ellipse cx={40} cy={84} rx={26} ry={6.5} fill={sceneColors.plinth} />
      <Ellipse cx={41} cy={84} rx={22} ry={4.5} fill={sceneColors.shadow} opacity={0.12} />
      <Path d={CLOTH_OUTLINE} fill={shading} stroke={sceneColors.plinthShade} strokeWidth={0.3} />
      <Path d={CLOTH_FOLDS} fill={sceneColors.shadow} opacity={0.12} />
    </Svg>
  );
}
