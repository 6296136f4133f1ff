/** Names that SQL, i18next, `String.replace` or Unicode normalisation could alter. */
export const UNUSUAL_NAMES = {
  quotes: `"Mia's" \`best\` \\ „Werk“`,
  SQL: `'); DROP TABLE Creation; --`,
  'i18next braces': '{{title}} {{count}}',
  'i18next nesting': '$t(common.studio)',
  'replacement patterns': "$& $1 $$ $'",
  'right-to-left text': 'طائر الليل ציפור',
  emoji: '👨‍👩‍👧‍👦 🇩🇪 👍🏽',
  'combining marks': 'Zoe\u0308 and Zo\u00EB',
  digits: '007',
};
