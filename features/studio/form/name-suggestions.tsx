import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import type { Part } from '@/domain/creation';
import { validateName, type NameField } from '@/domain/names';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';

interface NameSuggestionsProps {
  field: NameField;
  parts: readonly Part[];
  value: string;
  onSelect: (name: string) => void;
}

/** Names to tap, for a child who cannot type yet. Read aloud speaks the one that was tapped. */
export function NameSuggestions({
  field,
  parts,
  value,
  onSelect,
}: NameSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const objectName = useMostUsedObjectName(parts);
  const [tappedName, setTappedName] = useState('');
  const suggestions = t(`studio.form.${field}.suggestions`, {
    returnObjects: true,
    objectName,
  }).filter((name) => validateName(field, name) === null);
  useReadAloud([tappedName]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((name) => (
        <Button
          key={name}
          size="small"
          variant={name === value ? 'gold' : 'secondary'}
          label={name}
          onPress={() => {
            setTappedName(name);
            onSelect(name);
          }}
        />
      ))}
    </ScrollView>
  );
}

function useMostUsedObjectName(parts: readonly Part[]): string {
  const { objects } = useContent();
  const countParts = (objectId: string): number =>
    parts.filter((part) => part.objectId === objectId).length;
  const mostUsedObject = objects.reduce((best, object) =>
    countParts(object.id) > countParts(best.id) ? object : best,
  );
  return useLocalizeField()(mostUsedObject, 'name');
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { gap: spacing.sm },
});
