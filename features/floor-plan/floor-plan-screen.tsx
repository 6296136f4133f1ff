import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { NoticeCard } from '@/components/notice-card';
import { ScreenHeader } from '@/components/screen-header';
import { Badge } from '@/components/ui/badge';
import { colorTokens } from '@/constants/colors';
import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';
import { getRoomProgress, sortHintsFromRoom } from '@/domain/floor-plan';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { FloorPlanPanes } from './floor-plan-panes';

interface FloorPlanScreenProps {
  /** Replaces the navigation of the back button, where the screen is not a route. */
  onClose?: () => void;
}

export function FloorPlanScreen({ onClose }: FloorPlanScreenProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const hasLargeText = useHasLargeText();
  const { sidePadding } = useScreenLayout();
  const { foundCount, nextObject } = useProgressSummary();
  const objectStates = useProgressStore((state) => state.objectStates);
  const hintOrder = usePreferencesStore((state) => state.hintOrder);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  function startInRoom(roomId: string): void {
    updatePreferences({ hintOrder: sortHintsFromRoom(content, hintOrder, roomId) });
    playTickHaptic();
    announceMessage(t('floorPlan.captions.next'));
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={t('floorPlan.title')}
        onBack={onClose}
        accessory={
          !hasLargeText && (
            <Badge
              icon="sparkles"
              iconColor="overline"
              label={t('common.foundCount', { foundCount })}
            />
          )
        }
      />
      {content.rooms.length === 0 ? (
        <View style={[styles.notice, sidePadding]}>
          <NoticeCard
            icon="map"
            title={t('floorPlan.empty.title')}
            message={t('floorPlan.empty.message')}
          />
        </View>
      ) : (
        <FloorPlanPanes
          rooms={getRoomProgress(content, objectStates, nextObject)}
          onStart={startInRoom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
  notice: { flex: 1, justifyContent: 'center' },
});
