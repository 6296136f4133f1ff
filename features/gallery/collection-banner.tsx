import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OBJECT_COUNT } from '@/domain/content';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { StatusBanner } from './status-banner';

interface CollectionBannerProps {
  onCollectAll: () => void;
}

export function CollectionBanner({ onCollectAll }: CollectionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { foundCount, uncollectedCount } = useProgressSummary();

  if (uncollectedCount > 0) {
    return (
      <StatusBanner
        isHighlighted
        icon="sparkles"
        message={t('gallery.uncollected', { count: uncollectedCount })}
        action={
          uncollectedCount > 1
            ? { label: t('gallery.collectAll'), onPress: onCollectAll }
            : undefined
        }
      />
    );
  }
  if (foundCount === OBJECT_COUNT) {
    return (
      <StatusBanner
        isHighlighted
        icon="star"
        message={t('gallery.complete')}
        action={{
          icon: 'hammer-outline',
          label: t('gallery.build'),
          onPress: () => router.navigate('/workshop'),
        }}
      />
    );
  }
  return (
    <StatusBanner
      icon="bulb-outline"
      message={
        foundCount === 0
          ? t('gallery.nothingFound')
          : t('gallery.stillHidden', { count: OBJECT_COUNT - foundCount })
      }
    />
  );
}
