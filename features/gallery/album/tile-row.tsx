import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, gradients } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useProgressStore } from '@/context/stores-context';
import type { Sculpture } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

import { COVER_SPAN, type AlbumTile } from './album-rows';

export const TILE_GAP = 6;

/** A square crop of an upright photo keeps the head rather than the plinth. */
const CROP_POSITION = { top: '25%', left: '50%' } as const;

interface TileRowProps {
  cover: AlbumTile | null;
  tiles: readonly AlbumTile[];
  tileSize: number;
}

export function TileRow({ cover, tiles, tileSize }: TileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {cover && <Tile tile={cover} size={COVER_SPAN * (tileSize + TILE_GAP) - TILE_GAP} />}
      <View style={styles.tiles}>
        {tiles.map((tile, index) => (
          <Tile
            key={tile.type === 'seen' ? tile.sculpture.id : index}
            tile={tile}
            size={tileSize}
          />
        ))}
      </View>
    </View>
  );
}

interface TileProps {
  tile: AlbumTile;
  size: number;
}

function Tile({ tile, size }: TileProps): ReactElement {
  if (tile.type === 'seen') {
    return <SculptureTile sculpture={tile.sculpture} size={size} />;
  }
  // The room's heading tells a screen reader how many are unseen.
  return (
    <View aria-hidden style={[styles.tile, styles.unseenTile, { width: size, height: size }]}>
      {tile.count > 1 ? (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
          +{tile.count}
        </AppText>
      ) : (
        <View style={styles.plinth}>
          <View style={styles.plinthTop} />
        </View>
      )}
    </View>
  );
}

interface SculptureTileProps {
  sculpture: Sculpture;
  size: number;
}

function SculptureTile({ sculpture, size }: SculptureTileProps): ReactElement {
  const { t } = useTranslation();
  const title = useLocalizeField()(sculpture, 'title');
  const isFavorite = useProgressStore(
    (state) => (state.seenSculptures[sculpture.id]?.favoritedAt ?? null) !== null,
  );

  return (
    <Touchable
      label={isFavorite ? t('album.favoriteTile', { title }) : title}
      testID="sculpture-tile"
      feedback="tile"
      onPress={() => router.navigate(`/sculpture/${sculpture.id}`)}
      style={[styles.tile, { width: size, height: size }]}
    >
      <Image source={sculpture.photo} contentPosition={CROP_POSITION} style={styles.photo} />
      {isFavorite && (
        <View style={styles.heart}>
          <Icon name="heart" size={14} color="error" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  tiles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { borderRadius: radii.small, overflow: 'hidden', backgroundColor: colorTokens.tile },
  unseenTile: { alignItems: 'center', justifyContent: 'center' },
  plinth: {
    position: 'absolute',
    bottom: 0,
    width: '44%',
    height: '22%',
    backgroundColor: gradients.stage[1],
  },
  plinthTop: {
    top: '-24%',
    height: '48%',
    borderRadius: '50%',
    backgroundColor: gradients.stage[0],
  },
  photo: { flex: 1 },
  heart: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
  },
});
