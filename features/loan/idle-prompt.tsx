import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BilingualButton, BilingualText } from '@/components/loan/bilingual';
import { HandoverSheet } from '@/components/loan/handover-sheet';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { ModalLayer } from '@/components/ui/modal-layer';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastOutlet } from '@/components/ui/toast';
import { TwoPane } from '@/components/ui/two-pane';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useCreationsStore } from '@/context/stores-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { VisitPicture } from './visit-picture';

interface IdlePromptProps {
  onResume: () => void;
}

/** "Still you?" A stranger may be looking, so it shows no title and no artist name. */
export function IdlePrompt({ onResume }: IdlePromptProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const hasLargeText = useHasLargeText();
  const { foundCount } = useProgressSummary();
  const creationCount = useCreationsStore((state) => state.creations.length);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.md,
  };

  useEffect(() => Keyboard.dismiss(), []);

  const picture = (
    <>
      <AppText aria-hidden variant="wordmark" align="center" maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </AppText>
      <VisitPicture />
    </>
  );
  const actions = (
    <View style={styles.actions}>
      <BilingualButton translate={(t) => t('loan.idle.resume')} onPress={onResume} />
      <BilingualButton
        variant="secondary"
        translate={(t) => t('loan.idle.newVisitor')}
        onPress={() => setIsHandoverOpen(true)}
      />
      {!hasLargeText && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('loan.idle.note')}
        </AppText>
      )}
    </View>
  );

  return (
    <ModalLayer onClose={onResume}>
      <StatusBar style="dark" />
      {/* Two modal siblings would hide each other from VoiceOver, so the sheet is nested. */}
      <SheetHost>
        <View style={[styles.screen, sidePadding, padding]}>
          <TwoPane picture={picture} footer={!isTablet && actions}>
            <BilingualText
              role="heading"
              variant={hasLargeText ? 'title' : 'display'}
              otherVariant="headline"
              translate={(t) => t('loan.idle.title')}
            />
            <View style={styles.badges}>
              <Badge
                variant="gold"
                icon="sparkles"
                label={t('common.foundCount', { foundCount })}
              />
              {creationCount > 0 && (
                <Badge
                  icon="easel-outline"
                  label={t('loan.idle.figureCount', { count: creationCount })}
                />
              )}
            </View>
            {isTablet && actions}
          </TwoPane>
          <ToastOutlet style={[styles.toast, sidePadding, { top: padding.paddingTop }]} />
        </View>
        {isHandoverOpen && <HandoverSheet onClose={() => setIsHandoverOpen(false)} />}
      </SheetHost>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  actions: { gap: spacing.sm },
  toast: { position: 'absolute', left: 0, right: 0 },
});
