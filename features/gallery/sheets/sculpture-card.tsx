import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import { useDateAndRoom } from '@/hooks/use-date-and-room';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useLocalizeField } from '@/locales/use-language';

interface SculptureCardProps {
  sculpture: Sculpture;
  onOpenFacts: () => void;
  onOpenQuiz: () => void;
}

/** The sculpture at which an object was found. */
export function SculptureCard({
  sculpture,
  onOpenFacts,
  onOpenQuiz,
}: SculptureCardProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const dateAndRoom = useDateAndRoom(sculpture);
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.card}>
      <View accessible style={styles.summary}>
        {!hasLargeText && <Image source={sculpture.photo} style={styles.photo} />}
        <View style={styles.texts}>
          <AppText variant="overline" color="overline">
            {t('gallery.foundAt')}
          </AppText>
          <AppText variant="headline">{localizeField(sculpture, 'title')}</AppText>
          {dateAndRoom !== '' && (
            <AppText variant="caption" color="textSecondary">
              {dateAndRoom}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="medium"
          icon="book-outline"
          label={t('gallery.facts')}
          onPress={onOpenFacts}
          style={styles.action}
        />
        {sculpture.quizId !== null && (
          <Button
            variant="secondary"
            size="medium"
            icon="help-circle-outline"
            label={t('gallery.quiz')}
            onPress={onOpenQuiz}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colorTokens.border,
    borderRadius: radii.large,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 68, height: 84, borderRadius: radii.small, backgroundColor: colorTokens.tile },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  action: { flexGrow: 1 },
});
