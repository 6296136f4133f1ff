import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsColumns, SettingsPage } from '@/components/settings-page';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { joinLabels } from '@/locales/join-labels';

import { CheckRow } from './check-row';
import { CheckStage } from './check-stage';
import { CHECK_IDS } from './checks/check-result';
import { ErrorLogCard } from './error-log-card';
import { useDeviceCheck } from './use-device-check';
import { useFormats } from './use-formats';
import { WalkCard } from './walk/walk-card';

export function DeviceCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceDescription, errorLog } = useDependencies();
  const { formatTimestamp } = useFormats();
  const { results, startedAt, isComplete, runningCheckId, reportFrameRate, restartChecks } =
    useDeviceCheck();
  const checkCount = CHECK_IDS.length;
  const passedCount = CHECK_IDS.filter((id) => results[id]?.status === 'passed').length;
  const verdict = t('deviceCheck.verdict', { passedCount, checkCount });
  useAnnouncement(isComplete ? verdict : null);

  const checkSections = (
    <>
      <View style={styles.summary}>
        <View style={styles.summaryTexts}>
          <AppText role="heading" variant="title">
            {isComplete ? verdict : t('deviceCheck.running')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinLabels([
              deviceDescription,
              t('settings.version', { version: Constants.expoConfig?.version }),
              formatTimestamp(startedAt),
            ])}
          </AppText>
        </View>
        {isComplete && (
          <Button
            variant="secondary"
            size="medium"
            icon="refresh"
            label={t('deviceCheck.runAgain')}
            onPress={restartChecks}
          />
        )}
      </View>
      {!isComplete && (
        <CheckStage runningCheckId={runningCheckId} reportFrameRate={reportFrameRate} />
      )}
      <Card style={styles.checks}>
        {CHECK_IDS.map((checkId, index) => (
          <View key={checkId} style={index > 0 && styles.dividedRow}>
            <CheckRow
              checkId={checkId}
              result={results[checkId]}
              isRunning={checkId === runningCheckId}
            />
          </View>
        ))}
      </Card>
    </>
  );

  return (
    <SettingsPage title={t('deviceCheck.title')}>
      <SettingsColumns
        first={checkSections}
        second={
          <>
            <WalkCard />
            <ErrorLogCard entries={errorLog.readEntries()} />
          </>
        }
      />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The basis fits the verdict on one line. Below it, the button wraps.
  summaryTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: spacing.xs },
  checks: { overflow: 'hidden' },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colorTokens.border },
});
