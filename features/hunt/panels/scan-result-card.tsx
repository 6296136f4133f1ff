import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject, type Sculpture } from '@/domain/content';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';

interface ScanResultCardProps {
  sculpture: Sculpture;
  /** The object that was found here earlier. Null when the sculpture hides none. */
  foundObject: CollectibleObject | null;
  onReadMore: () => void;
  onDismiss: () => void;
}

/** A short fact about a sculpture that has nothing left to find. Scanning continues behind it. */
export function ScanResultCard({
  sculpture,
  foundObject,
  onReadMore,
  onDismiss,
}: ScanResultCardProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const hasLargeText = useHasLargeText();
  const firstFact = getById(useContent().facts, sculpture.factIds[0]);
  const title = localizeField(sculpture, 'title');
  const status = foundObject
    ? t('hunt.alreadyFound', { name: localizeField(foundObject, 'name') })
    : t('hunt.noObject');
  const fact = localizeField(firstFact, 'text');
  const albumNote = foundObject ? '' : t('hunt.inAlbum');
  useAnnouncement(`${title}. ${status}. ${albumNote}`.trim());
  useReadAloud([status, title, fact, albumNote]);

  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.normal)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          {!hasLargeText && <Image source={sculpture.photo} style={styles.photo} />}
          <View style={styles.titles}>
            <SpokenText variant="captionStrong" color={foundObject ? 'success' : 'overline'}>
              {status}
            </SpokenText>
            <SpokenText role="heading" variant={hasLargeText ? 'label' : 'title'} numberOfLines={2}>
              {title}
            </SpokenText>
          </View>
        </View>
        <SpokenText
          variant={hasLargeText ? 'caption' : 'callout'}
          color="textSecondary"
          numberOfLines={4}
        >
          {fact}
        </SpokenText>
        {!foundObject && (
          <View style={styles.albumRow}>
            <Icon name="images" size={16} color="success" />
            <SpokenText variant="captionStrong" color="success" style={styles.titles}>
              {albumNote}
            </SpokenText>
          </View>
        )}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="medium"
            label={t('hunt.readMore')}
            onPress={onReadMore}
            style={styles.action}
          />
          <Button
            size="medium"
            label={t('hunt.dismissCard')}
            onPress={onDismiss}
            style={styles.action}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The border separates the card from the white plaque behind it.
  card: { gap: spacing.sm, padding: spacing.lg, borderWidth: 1, borderColor: colorTokens.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: sizes.touchTarget, height: sizes.tile, borderRadius: radii.small },
  titles: { flex: 1 },
  albumRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
