import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playErrorHaptic, playSuccessHaptic } from '@/components/feedback';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';
import type { Creation, Part } from '@/domain/creation';
import { validateName, type CreationNames, type NameError, type NameField } from '@/domain/names';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { DiscardGuard } from './discard-guard';
import { ExhibitPreview } from './exhibit-preview';
import { NameInput } from './name-input';
import { NameSuggestions } from './name-suggestions';

// Points between the caret and the keyboard: room for the error row and the control below it.
const KEYBOARD_OFFSET = 124;

interface CreationNameFormProps {
  heading: string;
  submitLabel: string;
  creation: Creation;
  /** Null while loading. */
  parts: readonly Part[] | null;
  /** True accepts empty fields, and does not prefill the remembered artist name. */
  areNamesOptional?: boolean;
  /**
   * Called at most once, with valid names and the side to which the visitor turned the figure. It
   * must navigate away from the form.
   */
  onSubmit: (names: CreationNames, azimuthRad: number) => void;
}

/** A whole screen: the figure with its live label, above or beside the two name fields. */
export function CreationNameForm({
  heading,
  submitLabel,
  creation,
  parts,
  areNamesOptional = false,
  onSubmit,
}: CreationNameFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const gap = useIsShortScreen() ? spacing.xs : spacing.md;
  const lastArtistName = usePreferencesStore((state) => state.lastArtistName);
  const [initialNames] = useState({
    title: creation.title ?? '',
    artistName: creation.artistName ?? (areNamesOptional ? '' : lastArtistName),
  });
  const [names, setNames] = useState(initialNames);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'submitted'>('editing');
  const artistNameRef = useRef<TextInput>(null);
  const titleRef = useRef<TextInput>(null);
  const azimuthRef = useRef(creation.frontAzimuthRad);
  const storeAzimuth = useCallback((azimuthRad: number) => {
    azimuthRef.current = azimuthRad;
  }, []);
  const hasChanges =
    names.artistName !== initialNames.artistName || names.title !== initialNames.title;

  function getError(field: NameField): NameError | null {
    const error = validateName(field, names[field]);
    return error === 'empty' && areNamesOptional ? null : error;
  }

  // An empty field is an error only after an attempt to submit it.
  function getVisibleError(field: NameField): NameError | null {
    const error = getError(field);
    return error === 'empty' && status === 'editing' ? null : error;
  }

  function setName(field: NameField, name: string): void {
    setNames((current) => ({ ...current, [field]: name }));
  }

  function renderSuggestions(field: NameField): ReactElement | null {
    return initialNames[field] === '' ? (
      <NameSuggestions
        field={field}
        parts={parts ?? []}
        value={names[field]}
        onSelect={(name) => setName(field, name)}
      />
    ) : null;
  }

  function rejectSubmission(invalidInput: TextInput | null): void {
    setStatus('rejected');
    playErrorHaptic();
    invalidInput?.focus();
  }

  function submitForm(): void {
    if (getError('artistName')) {
      rejectSubmission(artistNameRef.current);
    } else if (getError('title')) {
      rejectSubmission(titleRef.current);
    } else if (status !== 'submitted') {
      setStatus('submitted');
      playSuccessHaptic();
      Keyboard.dismiss();
      onSubmit(names, azimuthRef.current);
    }
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={heading} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isLandscape && styles.landscapeContent,
          sidePadding,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <ExhibitPreview
          parts={parts}
          names={names}
          creation={creation}
          onAzimuthChange={storeAzimuth}
          style={isLandscape && styles.pane}
        />
        <View style={[styles.fields, { gap }, isLandscape && styles.pane]}>
          <NameInput
            ref={artistNameRef}
            field="artistName"
            value={names.artistName}
            error={getVisibleError('artistName')}
            autoCapitalize="words"
            returnKeyType="next"
            suggestions={renderSuggestions('artistName')}
            onChangeText={(artistName) => setName('artistName', artistName)}
            onSubmitEditing={() => titleRef.current?.focus()}
          />
          <NameInput
            ref={titleRef}
            field="title"
            value={names.title}
            error={getVisibleError('title')}
            returnKeyType="done"
            suggestions={renderSuggestions('title')}
            onChangeText={(title) => setName('title', title)}
            onSubmitEditing={submitForm}
          />
          <Button label={submitLabel} onPress={submitForm} />
        </View>
      </KeyboardAwareScrollView>
      <DiscardGuard hasUnsavedText={hasChanges && status !== 'submitted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
  landscapeContent: { flexDirection: 'row', gap: spacing.xxl },
  pane: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
  fields: { justifyContent: 'center' },
});
