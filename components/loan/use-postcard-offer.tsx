import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Postcard } from '@/components/creation/postcard';
import { AppText } from '@/components/ui/app-text';
import { ModalLayer } from '@/components/ui/modal-layer';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation } from '@/domain/creation';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useThumbnailRefresh } from '@/hooks/use-thumbnail-refresh';

import { ARCH_ASPECT_RATIO, ArchPicture } from './arch-picture';
import { BilingualText } from './bilingual';

const PREVIEW_WIDTH = 66;

interface PostcardOffer {
  /** A preview of each creation, for a sheet that is about to delete them. Null without any. */
  previews: ReactElement | null;
  /** The postcard that a preview opened. The caller renders it instead of its sheet. */
  postcardLayer: ReactElement | null;
}

export function usePostcardOffer(): PostcardOffer {
  const creations = useCreationsStore((state) => state.creations);
  const [openCreation, setOpenCreation] = useState<Creation | null>(null);
  const closePostcard = (): void => setOpenCreation(null);

  return {
    previews:
      creations.length > 0 ? (
        <PostcardPreviews creations={creations} onOpen={setOpenCreation} />
      ) : null,
    postcardLayer: openCreation && (
      <ModalLayer onClose={closePostcard}>
        <Postcard creation={openCreation} onClose={closePostcard} />
      </ModalLayer>
    ),
  };
}

interface PostcardPreviewsProps {
  creations: readonly Creation[];
  onOpen: (creation: Creation) => void;
}

function PostcardPreviews({ creations, onOpen }: PostcardPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const width = hasLargeText ? sizes.touchTarget : PREVIEW_WIDTH;

  useThumbnailRefresh();

  return (
    <View style={styles.card}>
      {/* With large text, a second language would push the sheet's buttons out of view. */}
      {hasLargeText ? (
        <AppText variant="captionStrong" align="center">
          {t('loan.postcards.invitation')}
        </AppText>
      ) : (
        <BilingualText
          variant="label"
          otherVariant="caption"
          translate={(t) => t('loan.postcards.invitation')}
        />
      )}
      <ScrollView horizontal contentContainerStyle={styles.row}>
        {creations.map((creation, index) => (
          <Touchable
            key={creation.id}
            label={t('loan.postcards.open', { postcardNumber: index + 1 })}
            feedback="tile"
            onPress={() => onOpen(creation)}
            style={{ width, height: width / ARCH_ASPECT_RATIO }}
          >
            <ArchPicture creation={creation} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.goldBackground,
  },
  row: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
