import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject } from '@/domain/content';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLocalizeField } from '@/locales/use-language';

interface HintPanelProps {
  object: CollectibleObject;
}

/** The hint for `object` and the clue to its sculpture. Opens Hint Order. */
export function HintPanel({ object }: HintPanelProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const isCompact = useIsNarrowScreen();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const hint = localizeField(object, 'hint');
  const clue = [localizeField(sculpture, 'room'), localizeField(object, 'clue')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={`${clue}. ${hint}`}
      accessibilityHint={t('hunt.changeHintOrder')}
      onPress={() => router.navigate('/hint-order')}
      style={styles.panel}
    >
      <Image source={sculpture.photo} style={[styles.photo, isCompact && styles.compactPhoto]} />
      <View style={styles.texts}>
        <View style={styles.clueRow}>
          <AppText variant={isCompact ? 'small' : 'overline'} color="goldLight" style={styles.clue}>
            {clue}
          </AppText>
          <Icon name="swap-vertical" size={16} color="textOnDark" />
        </View>
        <AppText variant={isCompact ? 'caption' : 'callout'} color="textOnDark">
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.large,
    backgroundColor: colorTokens.cameraPanel,
  },
  photo: { alignSelf: 'flex-start', width: 72, height: 90, borderRadius: radii.small },
  compactPhoto: { width: 58, height: 72 },
  texts: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  clueRow: { flexDirection: 'row', gap: spacing.sm },
  clue: { flex: 1 },
});
