export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Content fields in every language, such as `titleDe` and `titleEn` for `Field` "title". */
export type Localized<Field extends string> = Record<`${Field}${Capitalize<Language>}`, string>;

const FIELD_SUFFIXES: { [Code in Language]: Capitalize<Code> } = { de: 'De', en: 'En' };

export function getLocalizedText<Field extends string>(
  record: Localized<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  return record[`${field}${FIELD_SUFFIXES[language]}`];
}
