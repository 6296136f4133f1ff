import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { MAX_FONT_SCALE, textStyles } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { joinLabels } from '@/locales/join-labels';

import type { CheckId, CheckResult } from './checks/check-result';
import { useMeasurementText } from './use-measurement-text';

const ICON_SIZE = 20;
const STATUS_ICONS = {
  passed: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
  skipped: { name: 'remove-circle', color: 'inputBorder' },
  waiting: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

interface CheckRowProps {
  checkId: CheckId;
  result: CheckResult | undefined;
  isRunning: boolean;
}

export function CheckRow({ checkId, result, isRunning }: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission } = useDependencies();
  const getMeasurementText = useMeasurementText();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const name = t(`deviceCheck.checks.${checkId}`);
  const status = result?.status ?? (isRunning ? 'running' : 'waiting');
  const statusText = t(`deviceCheck.statuses.${status}`);
  const cause = result?.status === 'failed' ? result.cause : null;
  const causeText = cause ? t(`deviceCheck.failures.${cause}.cause`) : '';
  const remedyText = cause ? t(`deviceCheck.failures.${cause}.remedy`) : '';

  function getResultText(): [detail: string, value: string] {
    if (result?.status === 'skipped') {
      const prerequisite = t(`deviceCheck.checks.${result.prerequisiteId}`);
      return [t('deviceCheck.needs', { prerequisite }), ''];
    }
    return result?.measurement ? getMeasurementText(result.measurement) : ['', ''];
  }
  const [detail, value] = getResultText();
  const visibleDetail = joinLabels([status === 'passed' ? '' : statusText, detail]);

  return (
    <View style={[styles.row, cause && styles.failedRow]}>
      <View
        accessible
        role="listitem"
        aria-label={joinLabels([name, statusText, detail, value, causeText, remedyText])}
        style={styles.summary}
      >
        <View
          aria-hidden
          style={[styles.icon, { height: textStyles.label.lineHeight * fontScale }]}
        >
          {status === 'running' ? (
            <ActivityIndicator color={colorTokens.text} />
          ) : (
            <Icon size={ICON_SIZE} {...STATUS_ICONS[status]} />
          )}
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AppText variant="label" style={styles.wrappingText}>
              {name}
            </AppText>
            <AppText
              variant="caption"
              color={cause ? 'error' : 'textSecondary'}
              style={styles.wrappingText}
            >
              {visibleDetail}
              {visibleDetail && value && ' · '}
              <AppText variant="captionStrong" color={cause ? 'error' : 'text'}>
                {value}
              </AppText>
            </AppText>
          </View>
          {cause && (
            <View>
              <AppText variant="captionStrong">{causeText}</AppText>
              <AppText variant="caption">{remedyText}</AppText>
            </View>
          )}
        </View>
      </View>
      {cause === 'denied' && (
        <Button
          variant="raised"
          size="small"
          label={t('common.openSettings')}
          onPress={() => void cameraPermission.openSettings()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
  failedRow: { backgroundColor: colorTokens.errorBackground },
  summary: { flexDirection: 'row', gap: spacing.sm },
  icon: { width: ICON_SIZE, justifyContent: 'center' },
  texts: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
  button: { alignSelf: 'flex-start', marginLeft: ICON_SIZE + spacing.sm },
});
