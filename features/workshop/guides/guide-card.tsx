import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { colorTokens, ideaColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import type { GuideStep } from '@/domain/figure/guides/guide-steps';
import type { GuideId } from '@/domain/figure/guides/guides';
import { MAX_FLOATING_FONT_SCALE } from '@/features/workshop/controls/round-control';
import { usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { IdeaPicture } from './idea-picture';

const PICTURE_SIZE = 48;

/** Names the guide's next slot and shows how many are filled. Renders nothing without a guide. */
export function GuideCard(): ReactElement | null {
  const guide = useEditorState((state) => state.guide);
  return guide && <StepCard guideId={guide.progress.guideId} step={guide.step} />;
}

interface StepCardProps {
  guideId: GuideId;
  /** Null once every slot is filled. */
  step: GuideStep | null;
}

function StepCard({ guideId, step }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const showEditError = useEditErrorToast();
  const hasLargeText = useHasLargeText();
  const { isFigureAreaNarrow, isFigureAreaShort: isInPanel } = usePanelLayout();
  const hasPicture = !isFigureAreaNarrow && !isInPanel && !hasLargeText;

  const isFirstStep = step?.filledSlotCount === 0;
  const title = step
    ? t(isFirstStep ? 'workshop.guide.first' : 'workshop.guide.next', {
        slot: t(`workshop.guide.slots.${step.slotName}`),
      })
    : t('workshop.guide.done');
  const stepHint = isFirstStep ? t('workshop.guide.firstHint') : '';
  const hint = step ? stepHint : t('workshop.guide.doneHint');
  useAnnouncement(title);
  useReadAloud([title, hint]);

  return (
    <View style={[styles.row, isInPanel && styles.rowInPanel]}>
      <Card style={[styles.card, isInPanel && styles.cardInPanel]}>
        {hasPicture && (
          <View style={[styles.picture, { backgroundColor: ideaColors[guideId] }]}>
            <IdeaPicture guideId={guideId} width={PICTURE_SIZE} height={PICTURE_SIZE} />
          </View>
        )}
        <View style={styles.texts}>
          <SpokenText role="heading" variant="label">
            {title}
          </SpokenText>
          {step && <SlotProgress step={step} />}
          {hint !== '' && (
            <SpokenText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
            >
              {hint}
            </SpokenText>
          )}
        </View>
        <ReadAloudToggle />
        <IconButton
          variant="plain"
          icon="close"
          label={t('workshop.guide.close')}
          onPress={() => showEditError(editor.setGuide(null))}
        />
      </Card>
    </View>
  );
}

interface SlotProgressProps {
  step: GuideStep;
}

function SlotProgress({ step: { filledSlotCount, slotCount } }: SlotProgressProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.progress}>
      {Array.from({ length: slotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < filledSlotCount && styles.filledSegment,
            index === filledSlotCount && styles.currentSegment,
          ]}
        />
      ))}
      <AppText
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        style={styles.count}
      >
        {t('workshop.guide.progress', { filledSlotCount, slotCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    padding: spacing.xs + 2,
    borderRadius: radii.medium,
  },
  rowInPanel: { paddingTop: 0 },
  cardInPanel: { backgroundColor: colorTokens.goldBackground },
  picture: { padding: spacing.xs, borderRadius: radii.small },
  texts: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  segment: { flex: 1, height: 7, borderRadius: radii.pill, backgroundColor: colorTokens.border },
  filledSegment: { backgroundColor: colorTokens.gold },
  currentSegment: {
    borderWidth: 1.5,
    borderColor: colorTokens.gold,
    backgroundColor: colorTokens.card,
  },
  count: { marginLeft: spacing.xs },
});
