import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { CORNERS_PATH } from '@/components/viewfinder';

const DIAGRAM_HEIGHT = 104;

// A drawing of a plaque on a square of side 100. It resembles a marker, but no camera recognises it.
const PICTURE_COLOR = '#4C685C';
const PATTERN_PATHS = {
  '#B5452B': 'M6 8l10-3 4 9-9 5zM82 40l11 3-2 11-10-4zM36 84l12-2 2 11-11 2zM62 6l9 2-3 9-7-3z',
  '#1F3F8F': 'M42 6l12 1-2 10-11-2zM6 58l11-4 3 11-11 3zM80 80l13 2-3 12-11-4z',
  '#D9A032': 'M80 7l13 2-1 13-12-4zM7 80l14-2 2 14-14 1zM6 27l9-2 3 8-9 4zM83 62l9-1 1 10-10 1z',
  '#2B2B2D': 'M26 7l9 1-2 9-6-1zM8 43l9-1v7l-8 2zM58 84l12-1-1 10-9 1zM83 27l9 1-1 8-8-2z',
};

/** A plaque that is too small in the frame, and one that fills it. */
export function CoachingDiagram(): ReactElement {
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg
        width="100%"
        height={DIAGRAM_HEIGHT}
        viewBox="0 0 250 114"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={CORNERS_PATH} stroke={colorTokens.inputBorder} strokeWidth={3.5} />
        <G transform="translate(35 35) scale(0.3)">
          <PlaqueDrawing />
        </G>
        <Path d="M116 50h18m-7-7 7 7-7 7" stroke={colorTokens.textOnDark} strokeWidth={2.5} />
        <G transform="translate(150 0)">
          <Path d={CORNERS_PATH} stroke={colorTokens.goldLight} strokeWidth={3.5} />
          <G transform="translate(9 9) scale(0.82)">
            <PlaqueDrawing />
          </G>
          <Circle cx={50} cy={98} r={14} fill={colorTokens.goldLight} />
          <Path d="M44 98l4.5 4.5 8-9" stroke={colorTokens.text} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}

function PlaqueDrawing(): ReactElement {
  return (
    <>
      <Rect width={100} height={100} rx={5} fill={colorTokens.card} />
      {Object.entries(PATTERN_PATHS).map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Rect x={26} y={22} width={48} height={56} rx={4} fill={PICTURE_COLOR} />
      <Circle cx={50} cy={39} r={7} fill={colorTokens.gold} />
      <Path d="M50 45l10 21H40z" fill={colorTokens.gold} />
      <Rect x={38} y={66} width={24} height={12} fill={colorTokens.tile} />
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { marginBottom: spacing.xs },
});
