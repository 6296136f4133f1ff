import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { GradientFill } from '@/components/ui/gradient-fill';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject, Fact, Sculpture } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLocalizeField } from '@/locales/use-language';

import { formatDateAndRoom } from './format-date-and-room';
import { SculptureSheet } from './sculpture-sheet';

/** Longer titles use smaller type. */
const MAX_DISPLAY_LENGTH = 32;

interface FactSheetProps {
  sculpture: Sculpture;
  facts: readonly Fact[];
  /** The object that the visitor has just found at `sculpture`. */
  foundObject?: CollectibleObject;
  onContinue: () => void;
}

export function FactSheet({
  sculpture,
  facts,
  foundObject,
  onContinue,
}: FactSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const hasLargeText = useHasLargeText();
  const title = localizeField(sculpture, 'title');
  const isTitleCompact = useIsNarrowScreen() || hasLargeText || title.length > MAX_DISPLAY_LENGTH;
  const dateAndRoom = formatDateAndRoom(sculpture, localizeField);

  return (
    <SculptureSheet sculpture={sculpture} onBack={onContinue}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <View style={styles.titles}>
          <AppText variant="overline" color="overline">
            {foundObject
              ? t('facts.found', { name: localizeField(foundObject, 'name') })
              : t('facts.about')}
          </AppText>
          <AppText role="heading" variant={isTitleCompact ? 'title' : 'display'}>
            {title}
          </AppText>
          {dateAndRoom !== '' && (
            <AppText variant="callout" color="textSecondary">
              {dateAndRoom}
            </AppText>
          )}
        </View>
        {foundObject && (
          <View style={styles.objectDisc}>
            <GradientFill name="gold" />
            <Image source={foundObject.image} contentFit="contain" style={styles.objectImage} />
          </View>
        )}
      </View>
      <View style={styles.facts}>
        {facts.map((fact) => (
          <AppText key={fact.id}>{localizeField(fact, 'text')}</AppText>
        ))}
      </View>
      <Button label={t('common.continue')} onPress={onContinue} style={styles.continueButton} />
    </SculptureSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  stackedHeader: { flexDirection: 'column-reverse', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  objectDisc: {
    width: 72,
    height: 72,
    padding: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  objectImage: { flex: 1 },
  facts: { gap: spacing.md },
  continueButton: { marginTop: spacing.sm },
});
