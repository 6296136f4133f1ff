import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { colorTokens } from '@/constants/colors';
import { useNarrationStore } from '@/context/narration-context';
import { splitSentences } from '@/domain/sentences';

interface SpokenTextProps extends ComponentProps<typeof AppText> {
  /** Equal to one of the texts passed to `useReadAloud`. */
  children: string;
}

/** An `AppText` that marks its sentence while that is being spoken. */
export function SpokenText({ children: text, ...textProps }: SpokenTextProps): ReactElement {
  const markedIndex = useNarrationStore(({ currentSentence }) =>
    currentSentence?.text === text ? currentSentence.sentenceIndex : null,
  );

  if (markedIndex === null) {
    return <AppText {...textProps}>{text}</AppText>;
  }
  const sentences = splitSentences(text);
  return (
    <AppText {...textProps}>
      {sentences.slice(0, markedIndex).join('')}
      <Text style={styles.markedSentence}>{sentences[markedIndex]}</Text>
      {sentences.slice(markedIndex + 1).join('')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  markedSentence: { color: colorTokens.text, backgroundColor: colorTokens.highlight },
});
