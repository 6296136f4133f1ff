import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { contentColumn, radii, sizes, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useWorkshopStore } from '@/features/workshop/workshop-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { isAtPartLimit } from '@/store/workshop/edit-refusals';

import { TrayTile } from './tray-tile';

interface ObjectTrayProps {
  /** The distance from the tray to the bottom of the screen. */
  bottomOffset: number;
}

export function ObjectTray({ bottomOffset }: ObjectTrayProps): ReactElement {
  const { collectedObjects, uncollectedCount } = useProgressSummary();
  const isFull = useWorkshopStore((state) => isAtPartLimit(state.history.present));

  if (collectedObjects.length === 0) {
    return <EmptyTray hasUncollectedObject={uncollectedCount > 0} />;
  }
  return isFull ? (
    <PartLimitNotice />
  ) : (
    <TileRow objects={collectedObjects} bottomOffset={bottomOffset} />
  );
}

interface TileRowProps extends ObjectTrayProps {
  objects: CollectibleObject[];
}

function TileRow({ objects, bottomOffset }: TileRowProps): ReactElement {
  const scrollX = useSharedValue(0);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrollX.set(nativeEvent.contentOffset.x)}
      contentContainerStyle={styles.tiles}
    >
      {objects.map((object) => (
        <TrayTile
          key={object.id}
          object={object}
          trayScrollX={scrollX}
          bottomOffset={bottomOffset}
        />
      ))}
    </ScrollView>
  );
}

function PartLimitNotice(): ReactElement {
  const message = useTranslation().t('workshop.refusals.partLimit');
  useAnnouncement(message);

  return (
    <View style={styles.limitNotice}>
      <Icon name="information-circle" color="overline" />
      <AppText variant="captionStrong" style={styles.limitMessage}>
        {message}
      </AppText>
    </View>
  );
}

interface EmptyTrayProps {
  hasUncollectedObject: boolean;
}

function EmptyTray({ hasUncollectedObject }: EmptyTrayProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.emptyTray}>
      <AppText role="heading" variant="title" align="center">
        {t('workshop.emptyTray.title')}
      </AppText>
      <AppText variant="callout" color="textSecondary" align="center">
        {t(hasUncollectedObject ? 'workshop.emptyTray.collect' : 'workshop.emptyTray.find')}
      </AppText>
      <View style={styles.links}>
        {hasUncollectedObject && (
          <Button
            variant="gold"
            size="medium"
            icon="grid"
            label={t('common.gallery')}
            onPress={() => router.dismissTo('/gallery')}
            style={styles.link}
          />
        )}
        <Button
          size="medium"
          icon="scan"
          label={t('common.hunt')}
          onPress={() => router.replace('/hunt')}
          style={styles.link}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg,
  },
  limitNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.tile,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.goldBackground,
  },
  limitMessage: { flexShrink: 1 },
  emptyTray: { ...contentColumn, gap: spacing.xs, paddingHorizontal: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm },
  link: { flexGrow: 1 },
});
