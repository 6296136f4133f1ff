import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playTickHaptic } from '@/components/feedback';
import { PageTitle } from '@/components/sculpture/page-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useProgressStore } from '@/context/stores-context';
import type { Sculpture } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useRoomName } from '@/hooks/use-room-name';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

/** In large text, such a word may not fit beside the heart. */
const LONG_WORD_PATTERN = /\S{11}/;

interface MuseumLabelProps {
  sculpture: Sculpture;
  isFavorite: boolean;
}

/** The title, whichever details the editor gave, and the heart. */
export function MuseumLabel({ sculpture, isFavorite }: MuseumLabelProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const toggleFavorite = useProgressStore((state) => state.toggleFavorite);
  const roomName = useRoomName(sculpture.roomId);
  const title = localizeField(sculpture, 'title');
  const hasLargeText = useHasLargeText();
  const needsFullWidth = hasLargeText && LONG_WORD_PATTERN.test(title);
  const location = sculpture.isOnDisplay ? roomName : t('album.notOnDisplay');
  const lines = [
    joinLabels([localizeField(sculpture, 'date'), localizeField(sculpture, 'material')]),
    // In large text, a joined line would break inside the room's name.
    ...(hasLargeText
      ? [sculpture.dimensions, location]
      : [joinLabels([sculpture.dimensions, location])]),
  ].filter((line) => line !== '');

  function handleHeartPress(): void {
    toggleFavorite(sculpture.id);
    playTickHaptic();
  }

  return (
    <View>
      <View style={[styles.titleRow, needsFullWidth && styles.wrappingRow]}>
        <View style={styles.title}>
          <PageTitle>{title}</PageTitle>
        </View>
        <Touchable
          role="switch"
          aria-checked={isFavorite}
          label={t('album.favorite')}
          feedback="tile"
          onPress={handleHeartPress}
          style={[styles.heart, isFavorite && styles.checkedHeart]}
        >
          <Icon
            name={isFavorite ? 'heart' : 'heart-outline'}
            size={24}
            color={isFavorite ? 'error' : 'text'}
          />
        </Touchable>
      </View>
      {lines.map((line) => (
        <AppText key={line} variant={hasLargeText ? 'caption' : 'callout'} color="textSecondary">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // The heart wraps to the next line before a long word breaks.
  wrappingRow: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
  heart: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colorTokens.control,
  },
  checkedHeart: { backgroundColor: colorTokens.errorBackground },
});
