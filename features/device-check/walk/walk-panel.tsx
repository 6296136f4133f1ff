import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/layout';
import { useStores } from '@/context/stores-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizeField } from '@/locales/use-language';

import { PlaqueRow } from './plaque-row';
import { RoomProgress } from './room-progress';
import { isMissing, usePlaqueWalk } from './use-plaque-walk';

interface WalkPanelProps {
  style: StyleProp<ViewStyle>;
}

/** The plaque last recognised, and the next one that is missing. */
export function WalkPanel({ style }: WalkPanelProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'deviceCheck.walk' });
  const localizeField = useLocalizeField();
  const { plaques, nextRoom } = usePlaqueWalk();
  const latestSculptureId = useStore(useStores().plaqueWalk, (state) => state.latestSculptureId);
  const latestPlaque = plaques.find(({ sculpture }) => sculpture.id === latestSculptureId);
  const nextPlaque = nextRoom?.plaques.find(isMissing);
  useAnnouncement(
    latestPlaque
      ? t('announcement', { title: localizeField(latestPlaque.sculpture, 'title') })
      : null,
  );

  return (
    <Card style={style}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {latestPlaque && (
          <View style={styles.section}>
            <AppText variant="overline" color="overline">
              {t('latest')}
            </AppText>
            <PlaqueRow plaque={latestPlaque} />
          </View>
        )}
        {nextRoom && nextPlaque ? (
          <View style={styles.section}>
            <AppText variant="overline" color="overline">
              {t('next')}
            </AppText>
            <PlaqueRow plaque={nextPlaque} />
            <RoomProgress room={nextRoom} />
          </View>
        ) : (
          <AppText variant="label" color="success">
            {t('complete')}
          </AppText>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  section: { gap: spacing.sm },
});
