import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/layout';
import { useEraseVisitor } from '@/hooks/use-erase-visitor';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';

import { BilingualButton, BilingualText } from './bilingual';
import { usePostcardOffer } from './use-postcard-offer';

interface HandoverSheetProps {
  onClose: () => void;
}

/** Asks in both languages before it erases the visitor. */
export function HandoverSheet({ onClose }: HandoverSheetProps): ReactElement {
  const eraseVisitor = useEraseVisitor();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const { previews, postcardLayer } = usePostcardOffer();

  function confirmHandover(): void {
    onClose();
    void eraseVisitor();
  }

  if (postcardLayer) {
    return postcardLayer;
  }
  return (
    <ModalSheet onClose={onClose}>
      <View style={[styles.group, isLandscape && styles.row]}>
        <View style={[styles.group, isLandscape && styles.column]}>
          <BilingualText
            role="heading"
            variant={hasLargeText ? 'headline' : 'title'}
            otherVariant={hasLargeText ? 'captionStrong' : 'headline'}
            translate={(t) => t('loan.handover.title')}
          />
          <BilingualText
            variant={hasLargeText ? 'caption' : 'callout'}
            otherVariant="caption"
            translate={(t) => t('loan.handover.message')}
          />
        </View>
        {previews && <View style={isLandscape && styles.column}>{previews}</View>}
      </View>
      <View style={[styles.actions, isLandscape && styles.row]}>
        <BilingualButton
          variant="destructive"
          translate={(t) => t('loan.handover.confirm')}
          onPress={confirmHandover}
          style={isLandscape && styles.column}
        />
        <BilingualButton
          variant="secondary"
          translate={(t) => t('common.cancel')}
          onPress={onClose}
          style={isLandscape && styles.column}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flex: 1 },
});
