import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsColumns, SettingsPage } from '@/components/settings-page';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useLocalizeField } from '@/locales/use-language';

import { SettingsSection } from './settings-section';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { museum, sculptures } = useContent();
  const photoCredits = new Set(sculptures.map(({ photoCredit }) => photoCredit).filter(Boolean));
  const sections = [
    { title: localizeField(museum, 'name'), text: localizeField(museum, 'about') },
    { title: t('settings.imprint'), text: localizeField(museum, 'imprint') },
    { title: t('settings.accessibility'), text: localizeField(museum, 'accessibility') },
    { title: t('settings.imageCredits'), text: [...photoCredits].join('\n') },
  ].filter(({ text }) => text !== '');

  const cards = sections.map(({ title, text }) => (
    <SettingsSection key={title} title={title} padding={spacing.lg}>
      <AppText selectable>{text}</AppText>
    </SettingsSection>
  ));
  const splitIndex = Math.ceil(cards.length / 2);

  return (
    <SettingsPage title={t('settings.about')}>
      <SettingsColumns first={cards.slice(0, splitIndex)} second={cards.slice(splitIndex)} />
    </SettingsPage>
  );
}
