import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { joinLabels } from '@/locales/join-labels';

import type { Plaque } from './use-plaque-walk';

const STATUS_ICONS = {
  recognized: { name: 'checkmark-circle', color: 'success' },
  slow: { name: 'time', color: 'overline' },
  pending: { name: 'ellipse-outline', color: 'textSecondary' },
} as const;

interface PlaqueRowProps {
  plaque: Plaque;
}

/** Omits the plaque's code: any visitor can open this screen, and a code finds an object. */
export function PlaqueRow({ plaque }: PlaqueRowProps): ReactElement {
  const { sculpture, title, status, resultText } = plaque;

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinLabels([title, resultText])}
      style={styles.row}
    >
      <Image aria-hidden source={sculpture.photo} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={STATUS_ICONS[status].color}>
          {resultText}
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
