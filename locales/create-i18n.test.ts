import { createI18n } from './create-i18n';
import * as de from './de';
import * as en from './en';

function listPlaceholders(resource: object | string): unknown {
  return typeof resource === 'string'
    ? new Set(resource.match(/{{\w+}}/g))
    : Object.fromEntries(
        Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
      );
}

test('uses the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  Object.assign(Intl, { PluralRules: undefined });
  const { t } = createI18n('de');
  const texts = [1, 2].map((count) => t('home.uncollected', { count }));
  Object.assign(Intl, { PluralRules });

  expect(texts).toEqual(['Ein Fund wartet in der Galerie', '2 Funde warten in der Galerie']);
});
