import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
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
      >
        {uncollectedCount > 1 && (
          <Button size="medium" label={t('gallery.collectAll')} onPress={onCollectAll} />
        )}
      </StatusBanner>
    );
  }
  if (foundCount === OBJECT_COUNT) {
    return (
      <StatusBanner isHighlighted icon="star" message={t('gallery.complete')}>
        <Button
          size="medium"
          icon="hammer-outline"
          label={t('gallery.build')}
          onPress={() => router.navigate('/workshop')}
        />
      </StatusBanner>
    );
  }
  return (
    <StatusBanner
      icon="search"
      message={
        foundCount === 0
          ? t('gallery.nothingFound')
          : t('gallery.stillHidden', { count: OBJECT_COUNT - foundCount })
      }
    />
  );
}
