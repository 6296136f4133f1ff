export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A pair of content fields, such as `titleDe` and `titleEn` for `Field` "title". */
export type Localized<Field extends string> = Record<`${Field}De` | `${Field}En`, string>;

export function getLocalizedText<Field extends string>(
  record: Localized<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  return language === 'de' ? record[`${field}De`] : record[`${field}En`];
}
