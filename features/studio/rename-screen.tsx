import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { useCreationsStore } from '@/context/stores-context';
import type { CreationNames } from '@/domain/names';

import { CreationLoader } from './exhibit/creation-loader';
import { CreationNameForm } from './form/creation-name-form';
import { useCreation } from './use-creation';

interface RenameScreenProps {
  creationId: string;
}

export function RenameScreen({ creationId }: RenameScreenProps): ReactElement {
  const { t } = useTranslation();
  const storedCreation = useCreation(creationId);
  const renameCreation = useCreationsStore((state) => state.renameCreation);

  function handleSubmit(names: CreationNames): void {
    renameCreation(creationId, names);
    navigateBack();
  }

  return (
    <CreationLoader creation={storedCreation}>
      {(creation, parts) => (
        <CreationNameForm
          heading={t('studio.form.renameTitle')}
          submitLabel={t('studio.form.renameSubmit')}
          creation={creation}
          parts={parts}
          areNamesOptional={creation.status === 'draft'}
          onSubmit={handleSubmit}
        />
      )}
    </CreationLoader>
  );
}
