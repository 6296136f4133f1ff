import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Signature } from '@/components/creation/signature';
import { AppText } from '@/components/ui/app-text';
import type { TextVariant } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';
import type { Creation, Part } from '@/domain/creation';
import { useCreationTitle } from '@/hooks/use-creation-title';
import { useDateFormat } from '@/hooks/use-date-format';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

/** Longer names use smaller type. */
const MAX_DISPLAY_TITLE_LENGTH = 20;
const FULL_SIZE_SIGNATURE_LENGTH = 20;

interface ExhibitCaptionProps {
  creation: Creation;
  /** Null while loading. */
  parts: readonly Part[] | null;
}

/** The museum label of a creation: title, date, material and signature. */
export function ExhibitCaption({ creation, parts }: ExhibitCaptionProps): ReactElement {
  const date = useDateFormat('long').format(creation.createdAt);
  const materialText = useMaterialText(parts ?? []);
  const title = useCreationTitle(creation);
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.caption}>
      <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
        <AppText role="heading" variant={getTitleVariant(title, hasLargeText)}>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {joinLabels([date, materialText])}
        </AppText>
      </View>
      {creation.artistName !== null && (
        <Signature artistName={creation.artistName} fullSizeLength={FULL_SIZE_SIGNATURE_LENGTH} />
      )}
    </View>
  );
}

function getTitleVariant(title: string, hasLargeText: boolean): TextVariant {
  if (title.length > MAX_DISPLAY_TITLE_LENGTH) {
    return hasLargeText ? 'headline' : 'title';
  }
  return hasLargeText ? 'title' : 'display';
}

/** Returns, for example, "Bronze, 12 parts", or "" when `parts` is empty. */
function useMaterialText(parts: readonly Part[]): string {
  const { t } = useTranslation();
  const { surfaces } = useContent();
  const localizeField = useLocalizeField();

  function getMaterialName(): string {
    if (parts.every((part) => part.surfaceId === null)) {
      return t('studio.detail.foundObjects');
    }
    const surface = findById(surfaces, parts[0].surfaceId);
    return surface && parts.every((part) => part.surfaceId === surface.id)
      ? localizeField(surface, 'name')
      : t('studio.detail.mixedMedia');
  }

  if (parts.length === 0) {
    return '';
  }
  return `${getMaterialName()}, ${t('studio.detail.partCount', { count: parts.length })}`;
}

const styles = StyleSheet.create({
  // The signature moves below the titles when both do not fit in one row.
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '66%' },
  wideTitles: { flexBasis: '100%' },
});
