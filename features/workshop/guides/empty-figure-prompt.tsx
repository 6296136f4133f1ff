import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FLOATING_FONT_SCALE } from '@/features/workshop/controls/round-control';
import { useEditorState } from '@/features/workshop/workshop-context';
import { useReadAloud } from '@/hooks/use-read-aloud';

interface EmptyFigurePromptProps {
  isOverCamera: boolean;
}

export function EmptyFigurePrompt({ isOverCamera }: EmptyFigurePromptProps): ReactElement {
  const { t } = useTranslation();
  const title = t('workshop.empty.title');
  const hasIdeas = useEditorState((state) => state.panelView === 'ideas');
  const message = t(hasIdeas ? 'workshop.empty.message' : 'workshop.empty.freeMessage');
  useReadAloud([title, message]);

  return (
    <View style={styles.area}>
      <View style={[styles.prompt, isOverCamera && styles.card]}>
        <SpokenText
          role="heading"
          variant={isOverCamera ? 'title' : 'display'}
          align="center"
          maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        >
          {title}
        </SpokenText>
        <SpokenText
          variant="callout"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        >
          {message}
        </SpokenText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    justifyContent: 'flex-end',
    minHeight: '40%',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  prompt: { gap: spacing.xs },
  card: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colorTokens.card },
});
