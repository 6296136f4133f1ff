import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';

// The exhibit is laid out around the marker's centre at this marker width, and then scaled.
const MARKER_WIDTH = 360;
const PLINTH_COLORS = ['#B9B2A6', '#F1EDE5', '#E4DED3', '#A59D90'] as const;

interface FakeExhibitProps {
  sculpture: Sculpture;
  /** `radius` is half the marker's width on the screen. */
  marker: ProjectedSphere;
}

/** A sculpture above a plinth that carries its printed plaque. */
export function FakeExhibit({ sculpture, marker }: FakeExhibitProps): ReactElement {
  const scale = (2 * marker.radius) / MARKER_WIDTH;

  return (
    <View style={[styles.origin, { left: marker.x, top: marker.y, transform: [{ scale }] }]}>
      <Exhibit sculpture={sculpture} />
    </View>
  );
}

const Exhibit = memo(function Exhibit({
  sculpture,
}: Pick<FakeExhibitProps, 'sculpture'>): ReactElement {
  return (
    <>
      <Image source={sculpture.photo} style={styles.photo} />
      <LinearGradient colors={PLINTH_COLORS} start={[0, 0]} end={[1, 0]} style={styles.plinth} />
      <View style={styles.plaque}>
        <Image source={sculpture.markerImage} style={styles.marker} />
        <View style={styles.caption}>
          <View style={styles.titles}>
            <AppText variant="title" allowFontScaling={false} numberOfLines={1}>
              {sculpture.titleDe}
            </AppText>
            <AppText color="textSecondary" allowFontScaling={false} numberOfLines={1}>
              {sculpture.titleEn}
            </AppText>
          </View>
          <AppText
            variant="display"
            color="textOnDark"
            allowFontScaling={false}
            style={styles.code}
          >
            {sculpture.plaqueCode}
          </AppText>
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 0, height: 0 },
  photo: {
    position: 'absolute',
    left: -2 * MARKER_WIDTH,
    top: -5.6 * MARKER_WIDTH,
    width: 4 * MARKER_WIDTH,
    height: 5 * MARKER_WIDTH,
  },
  plinth: {
    position: 'absolute',
    left: -2 * MARKER_WIDTH,
    top: -0.85 * MARKER_WIDTH,
    width: 4 * MARKER_WIDTH,
    height: 10 * MARKER_WIDTH,
  },
  plaque: {
    position: 'absolute',
    left: -MARKER_WIDTH / 2 - spacing.xl,
    top: -MARKER_WIDTH / 2 - spacing.xl,
    width: MARKER_WIDTH + 2 * spacing.xl,
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
  },
  marker: { width: MARKER_WIDTH, height: MARKER_WIDTH },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colorTokens.text,
  },
});
