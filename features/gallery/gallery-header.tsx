import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreenHeader } from '@/components/tab-screen-header';
import { Badge } from '@/components/ui/badge';
import { OBJECT_COUNT } from '@/domain/content';
import type { ProgressSummary } from '@/domain/progress';
import { useProgressSummary } from '@/hooks/use-progress-summary';

export function GalleryHeader(): ReactElement {
  const { t } = useTranslation();
  const summary = useProgressSummary();
  const isComplete = summary.collectedCount === OBJECT_COUNT;

  return (
    <TabScreenHeader
      title={t('common.gallery')}
      subtitle={getSubtitle(summary, t)}
      accessory={
        <Badge
          variant={isComplete ? 'gold' : 'secondary'}
          icon={isComplete ? 'star' : undefined}
          label={t('common.collectedCount', { collectedCount: summary.collectedCount })}
        />
      }
    />
  );
}

function getSubtitle({ foundCount, uncollectedCount }: ProgressSummary, t: TFunction): string {
  if (foundCount === 0) {
    return t('gallery.nothingFound');
  }
  if (uncollectedCount > 0) {
    return t('gallery.uncollected', { count: uncollectedCount });
  }
  return foundCount < OBJECT_COUNT
    ? t('gallery.stillHidden', { count: OBJECT_COUNT - foundCount })
    : t('gallery.complete');
}
