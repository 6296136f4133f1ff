import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HintPicture } from '@/components/hint/hint-picture';
import { ScreenHeader } from '@/components/screen-header';
import { Badge } from '@/components/ui/badge';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { HintList } from './hint-list';

interface HintOrderScreenProps {
  /** Replaces the navigation of the back button, where the screen is not a route. */
  onClose?: () => void;
}

export function HintOrderScreen({ onClose }: HintOrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const { sidePadding } = useScreenLayout();
  const { nextObject } = useProgressSummary();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const hasPicture = isLandscape && !hasLargeText && !!nextObject;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('hintOrder.title')} onBack={onClose} />
      <View style={styles.panes}>
        {hasPicture && (
          <View
            style={[styles.picturePane, { paddingLeft: sidePadding.paddingLeft, paddingBottom }]}
          >
            <HintPicture object={nextObject} isWholeSculptureShown={false} style={styles.picture}>
              <Badge variant="gold" label={t('hintOrder.next')} style={styles.badge} />
            </HintPicture>
          </View>
        )}
        <View style={styles.listPane}>
          <HintList
            contentStyle={[sidePadding, hasPicture && styles.listBesidePicture, { paddingBottom }]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
  panes: { flex: 1, flexDirection: 'row' },
  picturePane: { width: '40%' },
  picture: { flex: 1, borderRadius: radii.large },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  listPane: { flex: 1 },
  listBesidePicture: { paddingLeft: spacing.xl },
});
