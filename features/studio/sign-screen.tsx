import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { NoticeScreen } from '@/components/notice-screen';
import { Button } from '@/components/ui/button';
import { useCreationsStore } from '@/context/stores-context';
import type { CreationNames } from '@/domain/names';

import { CreationLoader } from './exhibit/creation-loader';
import { CreationNameForm } from './form/creation-name-form';
import { openSignedCreation } from './studio-navigation';
import { useCreation } from './use-creation';

interface SignScreenProps {
  creationId: string;
}

export function SignScreen({ creationId }: SignScreenProps): ReactElement {
  const { t } = useTranslation();
  const storedCreation = useCreation(creationId);
  const finishCreation = useCreationsStore((state) => state.finishCreation);
  const setFrontAzimuth = useCreationsStore((state) => state.setFrontAzimuth);

  function handleSubmit(names: CreationNames, azimuthRad: number): void {
    setFrontAzimuth(creationId, azimuthRad);
    finishCreation(creationId, names);
    openSignedCreation(creationId);
  }

  return (
    <CreationLoader creation={storedCreation}>
      {(creation, parts) =>
        parts?.length === 0 ? (
          <NoticeScreen
            icon="hammer"
            title={t('studio.noParts.title')}
            message={t('studio.noParts.message')}
          >
            <Button label={t('common.back')} onPress={navigateBack} />
          </NoticeScreen>
        ) : (
          <CreationNameForm
            heading={t('studio.form.signTitle')}
            submitLabel={t('studio.form.signSubmit')}
            creation={creation}
            parts={parts}
            onSubmit={handleSubmit}
          />
        )
      }
    </CreationLoader>
  );
}
