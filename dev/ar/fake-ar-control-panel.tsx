import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';

import type { VisitorState } from './camera-scene';

const WALK_STEP_RADIANS = Math.PI / 4;
const FAR_DISTANCE_M = 1.5;
const SHAKY_HAND = { tremorDegrees: 4, frameDropRateHz: 5 };
const STEADY_HAND = { tremorDegrees: 0, frameDropRateHz: 0 };
const LOCATION_POLL_INTERVAL_MS = 250;

// The panel is outside the router's React tree, and `history.pushState` fires no event.
function subscribeToLocation(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, LOCATION_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

interface FakeArControlPanelProps {
  visitorStore: StoreApi<VisitorState>;
  sculptures: readonly Sculpture[];
}

/**
 * Steers the simulated visitor on the Hunt and Workshop routes, and lists the plaque codes. It uses no
 * app context, so the dev entry can draw it above the app.
 */
export function FakeArControlPanel({
  visitorStore,
  sculptures,
}: FakeArControlPanelProps): ReactElement | null {
  const isHunt = useSyncExternalStore(subscribeToLocation, () => location.pathname === '/hunt');
  const { isTrackingLost, isLightLow, isFloorVisible, azimuth, tremorDegrees, distanceM } =
    useStore(visitorStore);
  const [isOpen, setIsOpen] = useState(false);

  const applyChange = (change: Partial<VisitorState>): void => {
    visitorStore.setState(change);
    setIsOpen(false);
  };

  if (!isHunt && !isFloorVisible) {
    return null;
  }
  if (!isOpen) {
    return (
      <Touchable label="Simulated camera" onPress={() => setIsOpen(true)} style={styles.tabTarget}>
        <View style={styles.tab}>
          <Icon name="flask" size={12} color="textOnDark" />
        </View>
      </Touchable>
    );
  }

  const sortedSculptures = [
    ...sculptures.filter(({ hiddenObjectId }) => hiddenObjectId !== null),
    ...sculptures.filter(({ hiddenObjectId }) => hiddenObjectId === null),
  ];

  return (
    <Card style={styles.panel}>
      <View style={styles.row}>
        <AppText role="heading" variant="headline" style={styles.flexibleText}>
          Simulated camera
        </AppText>
        <IconButton icon="close" label="Close simulated camera" onPress={() => setIsOpen(false)} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          label={isTrackingLost ? 'Restore tracking' : 'Lose tracking'}
          onPress={() => applyChange({ isTrackingLost: !isTrackingLost })}
        />
        <Button
          variant="secondary"
          size="small"
          label={isLightLow ? 'Restore the light' : 'Dim the light'}
          onPress={() => applyChange({ isLightLow: !isLightLow })}
        />
        {isHunt && (
          <>
            <Button
              variant="secondary"
              size="small"
              label={distanceM === FAR_DISTANCE_M ? 'Step closer' : 'Step back'}
              onPress={() =>
                applyChange({ distanceM: distanceM === FAR_DISTANCE_M ? null : FAR_DISTANCE_M })
              }
            />
            <Button
              variant="secondary"
              size="small"
              label={tremorDegrees > 0 ? 'Hold still' : 'Shake'}
              onPress={() => applyChange(tremorDegrees > 0 ? STEADY_HAND : SHAKY_HAND)}
            />
            <Button
              variant="secondary"
              size="small"
              label="Walk away"
              onPress={() => applyChange({ aimedSculptureId: null, distanceM: null })}
            />
          </>
        )}
        {!isHunt && (
          <Button
            variant="secondary"
            size="small"
            label="Walk around"
            onPress={() => applyChange({ azimuth: azimuth + WALK_STEP_RADIANS })}
          />
        )}
      </View>
      {isHunt && (
        <ScrollView>
          <AppText variant="overline" color="overline">
            Aim at a sculpture · plaque number
          </AppText>
          {sortedSculptures.map(({ id, titleEn, plaqueCode, hiddenObjectId }) => (
            <Touchable
              key={id}
              label={`Aim at ${titleEn}, plaque ${plaqueCode}`}
              onPress={() =>
                applyChange({
                  aimedSculptureId: id,
                  distanceM: distanceM === FAR_DISTANCE_M ? distanceM : null,
                  isTrackingLost: false,
                })
              }
              style={styles.row}
            >
              <AppText variant="callout" numberOfLines={1} style={styles.flexibleText}>
                {titleEn}
              </AppText>
              {hiddenObjectId !== null && <Icon name="sparkles" size={16} color="overline" />}
              <AppText variant="label" color="textSecondary">
                {plaqueCode}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tabTarget: {
    position: 'absolute',
    left: 0,
    top: '24%',
    justifyContent: 'center',
    pointerEvents: 'auto',
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 16,
    height: 36,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: colorTokens.cameraPanel,
  },
  panel: {
    position: 'absolute',
    top: '16%',
    left: spacing.sm,
    width: 300,
    maxHeight: '64%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    boxShadow: shadows.floating,
    pointerEvents: 'auto',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  flexibleText: { flex: 1 },
});
