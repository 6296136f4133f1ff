import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ObjectCircle } from '@/components/object-circle';
import { Backdrop } from '@/components/ui/backdrop';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';

/** Shares of the circle's size. */
const MEDAL_RATIO = 0.32;
const ICON_RATIO = 0.2;

/** The collection's objects around a check mark. */
export function AllFoundPicture(): ReactElement {
  const [container, handleLayout] = useLayoutSize();
  const size = container ? Math.min(container.width, container.height) - 2 * spacing.md : 0;
  const medalSize = { width: size * MEDAL_RATIO, height: size * MEDAL_RATIO };

  return (
    <View
      aria-hidden
      testID="all-found-picture"
      onLayout={handleLayout}
      style={[styles.center, styles.container]}
    >
      <Backdrop variant="stage" />
      {size > 0 && (
        <View style={[styles.center, styles.layer, { width: size, height: size }]}>
          <View style={[styles.center, styles.medal, medalSize]}>
            <GradientFill name="gold" />
            <Icon name="checkmark" size={size * ICON_RATIO} />
          </View>
          <ObjectCircle size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  medal: { borderRadius: radii.pill, overflow: 'hidden', boxShadow: shadows.goldGlow },
});
