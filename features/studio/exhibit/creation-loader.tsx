import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import notFoundImage from '@/assets/images/not_found.webp';
import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation, Part } from '@/domain/creation';
import { returnToStudio } from '@/features/studio/studio-navigation';

interface CreationLoaderProps {
  creation: Creation | undefined;
  /** `parts` is null until the first read completes. */
  children: (creation: Creation, parts: Part[] | null) => ReactElement;
}

/** Reads the parts of `creation`. Shows a notice when it is unknown or the read fails. */
export function CreationLoader({ creation, children }: CreationLoaderProps): ReactElement {
  const { t } = useTranslation();
  const loadParts = useCreationsStore((state) => state.loadParts);
  const [parts, setParts] = useState<Part[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // Every save replaces `creation`, so edits made in the Workshop reload the parts.
  useEffect(() => {
    if (creation && !hasFailed) {
      loadParts(creation.id).then(setParts, () => setHasFailed(true));
    }
  }, [creation, hasFailed, loadParts]);

  if (!creation) {
    return (
      <NoticeScreen
        image={notFoundImage}
        title={t('studio.notFound.title')}
        message={t('studio.notFound.message')}
      >
        <Button label={t('studio.backToStudio')} onPress={returnToStudio} />
      </NoticeScreen>
    );
  }

  if (hasFailed) {
    return (
      <NoticeScreen
        icon="alert"
        title={t('studio.readFailure.title')}
        message={t('studio.readFailure.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        <Button variant="secondary" label={t('studio.backToStudio')} onPress={returnToStudio} />
      </NoticeScreen>
    );
  }

  return children(creation, parts);
}
