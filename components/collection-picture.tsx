import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { ObjectCircle } from './object-circle';
import { GradientFill } from './ui/gradient-fill';
import { Icon, type IconName } from './ui/icon';

/** Fractions of the circle's size. */
const DISC_RATIO = 0.32;
const ICON_RATIO = 0.17;

/** The collection's objects around a gold disc with `icon`. Fills its parent. */
export function CollectionPicture({ icon }: { icon: IconName }): ReactElement {
  const [container, handleLayout] = useLayoutSize();
  const size = container ? Math.min(container.width, container.height) - 2 * spacing.md : 0;
  const discSize = { width: size * DISC_RATIO, height: size * DISC_RATIO };

  return (
    <View
      aria-hidden
      testID="collection-picture"
      onLayout={handleLayout}
      style={[styles.center, StyleSheet.absoluteFill]}
    >
      {size > 0 && (
        <View style={[styles.center, { width: size, height: size }]}>
          <View style={[styles.center, styles.disc, discSize]}>
            <GradientFill name="gold" />
            <Icon name={icon} size={size * ICON_RATIO} />
          </View>
          <ObjectCircle size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill, overflow: 'hidden', boxShadow: shadows.goldGlow },
});
