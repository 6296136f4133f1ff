import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { contentColumn, spacing } from '@/constants/layout';
import { useProgressSummary } from '@/context/use-progress-summary';
import { useRefusalToast } from '@/features/workshop/use-edit-feedback';
import { useWorkshopStore } from '@/features/workshop/workshop-context';
import { useLocalizeField } from '@/locales/use-language';
import { isAtPartLimit } from '@/store/workshop/edit-refusals';

import { ObjectTile } from './object-tile';

export function ObjectTray(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { collectedObjects, uncollectedCount } = useProgressSummary();
  const addPart = useWorkshopStore((state) => state.addPart);
  const isFull = useWorkshopStore((state) => isAtPartLimit(state.parts));
  const showRefusal = useRefusalToast();

  if (collectedObjects.length === 0) {
    return <EmptyTray hasUncollectedObject={uncollectedCount > 0} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tiles}
    >
      {collectedObjects.map((object) => (
        <ObjectTile
          key={object.id}
          objectId={object.id}
          label={t('workshop.addObject', { name: localizeField(object, 'name') })}
          disabled={isFull}
          onPress={() => showRefusal(addPart(object.id))}
        />
      ))}
    </ScrollView>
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
  emptyTray: { ...contentColumn, gap: spacing.xs, paddingHorizontal: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm },
  link: { flexGrow: 1 },
});
