import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useFormats } from '@/features/device-check/use-formats';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

import type { Plaque } from './use-plaque-walk';

const STATUS_ICONS = {
  recognized: { name: 'checkmark-circle', color: 'success' },
  slow: { name: 'time', color: 'overline' },
  missing: { name: 'ellipse-outline', color: 'textSecondary' },
} as const;

interface PlaqueRowProps {
  plaque: Plaque;
}

/** Omits the plaque's code: any visitor can open this screen, and a code finds an object. */
export function PlaqueRow({ plaque }: PlaqueRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormats();
  const { sculpture, status, recognitionMs } = plaque;
  const title = useLocalizeField()(sculpture, 'title');
  const result = joinLabels([
    t(`deviceCheck.walk.statuses.${status}`),
    recognitionMs === null ? '' : formatSeconds(recognitionMs),
  ]);

  return (
    <View accessible role="listitem" aria-label={joinLabels([title, result])} style={styles.row}>
      <Image aria-hidden source={sculpture.photo} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={STATUS_ICONS[status].color}>
          {result}
        </AppText>
      </View>
      <Icon {...STATUS_ICONS[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 40, height: 40, borderRadius: spacing.sm, backgroundColor: colorTokens.tile },
  texts: { flex: 1 },
});
