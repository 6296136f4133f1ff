import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ObjectsNotice } from '@/components/objects-notice';
import { ScreenHeader } from '@/components/screen-header';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { WorkshopParameters } from '@/hooks/use-open-workshop';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

interface CollectFirstScreenProps {
  workshopParameters: WorkshopParameters;
}

/** Opens instead of the Workshop while a found object is uncollected, and so not in the tray. */
export function CollectFirstScreen({ workshopParameters }: CollectFirstScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const { uncollectedCount: count, collectedCount } = useProgressSummary();
  const title = t('home.uncollected', { count });
  const message = t('ending.collectFirstMessage', { count });
  // With nothing collected and no saved figure to open, the Workshop would be empty.
  const canBuild = collectedCount > 0 || workshopParameters.creationId !== undefined;
  useReadAloud([title, message]);

  return (
    <View style={styles.screen}>
      <Backdrop variant="stage" />
      <ScreenHeader title={t('common.workshop')} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          sidePadding,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Card style={styles.card}>
          <ObjectsNotice
            objects={objects.filter(({ id }) => objectStates[id].status === 'found')}
            status="found"
            title={title}
            message={message}
          >
            <Button
              icon="grid"
              label={t('ending.openGallery')}
              onPress={() => router.dismissTo('/gallery?section=objects')}
            />
            {canBuild && (
              <Button
                variant="plain"
                size="medium"
                label={t('ending.buildAnyway')}
                onPress={() =>
                  router.replace({ pathname: '/workshop', params: workshopParameters })
                }
              />
            )}
          </ObjectsNotice>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: sizes.maxDialogWidth, padding: spacing.xl },
});
