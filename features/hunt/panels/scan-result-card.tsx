import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject, type Sculpture } from '@/domain/content';
import { useAnnouncement } from '@/hooks/use-announcement';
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
  const firstFact = getById(useContent().facts, sculpture.factIds[0]);
  const title = localizeField(sculpture, 'title');
  const status = foundObject
    ? t('hunt.alreadyFound', { name: localizeField(foundObject, 'name') })
    : t('hunt.noObject');
  const statusColor = foundObject ? 'success' : 'overline';
  useAnnouncement(`${title}. ${status}`);

  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.normal)}>
      <Card style={styles.card}>
        <View style={styles.statusRow}>
          <Icon name={foundObject ? 'checkmark-circle' : 'search'} size={18} color={statusColor} />
          <AppText variant="captionStrong" color={statusColor} style={styles.status}>
            {status}
          </AppText>
        </View>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" numberOfLines={3}>
          {localizeField(firstFact, 'text')}
        </AppText>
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
  card: { gap: spacing.xs, padding: spacing.lg },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  status: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
