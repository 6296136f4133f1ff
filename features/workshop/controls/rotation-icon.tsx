import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';

const ARROW_AROUND_POINT = 'M19.5 13A7.5 7.5 0 1 1 12 5.5h2.5M12 2.7l2.8 2.8L12 8.3M12 12.6v.8';
const ARROW_AROUND_LINE =
  'M16 9.4c3 .7 5 2 5 3.6 0 1.2-1.2 2.3-3 3M8 9.4C5 10.1 3 11.4 3 13c0 2.2 4 4 9 4h2M11.4 14.2l2.8 2.8-2.8 2.8M12 3v8';

interface RotationIconProps {
  axis: 'roll' | 'pitch' | 'yaw';
  isReversed?: boolean;
}

/** An arrow around `axis`. Ionicons has no glyphs that distinguish the three axes. */
export function RotationIcon({ axis, isReversed }: RotationIconProps): ReactElement {
  const rotate = axis === 'pitch' ? '90deg' : '0deg';

  return (
    <View aria-hidden style={{ transform: [{ rotate }, { scaleX: isReversed ? -1 : 1 }] }}>
      <Svg width={26} height={26} viewBox="0 0 24 24">
        <Path
          d={axis === 'roll' ? ARROW_AROUND_POINT : ARROW_AROUND_LINE}
          fill="none"
          stroke={colorTokens.text}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
