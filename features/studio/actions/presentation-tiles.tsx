import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/layout';
import { openPostcard, openRoomView } from '@/features/studio/studio-navigation';
import { useArSupport } from '@/hooks/use-ar-support';
import { useHasLargeText } from '@/hooks/use-has-large-text';

interface PresentationTilesProps {
  creationId: string;
}

/** Opens the room view or the postcard. */
export function PresentationTiles({ creationId }: PresentationTilesProps): ReactElement {
  const { t } = useTranslation();
  const arSupport = useArSupport();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.tiles, !hasLargeText && styles.tileRow]}>
      {arSupport !== 'unsupported' && (
        <PresentationTile
          gradient="gold"
          icon="cube-outline"
          label={t('studio.room.title')}
          onPress={() => openRoomView(creationId)}
        />
      )}
      <PresentationTile
        gradient="primary"
        icon="image-outline"
        label={t('studio.postcard.title')}
        onPress={() => openPostcard(creationId)}
      />
    </View>
  );
}

interface PresentationTileProps {
  gradient: 'gold' | 'primary';
  icon: IconName;
  label: string;
  onPress: () => void;
}

function PresentationTile({ gradient, icon, label, onPress }: PresentationTileProps): ReactElement {
  const color = gradient === 'gold' ? 'text' : 'textOnDark';
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      label={label}
      feedback="tile"
      onPress={onPress}
      style={[styles.tile, hasLargeText ? styles.wideTile : styles.tileInRow]}
    >
      <GradientFill name={gradient} />
      <Icon name={icon} size={30} color={color} />
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  tileRow: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  wideTile: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  tileInRow: { flex: 1 },
});
