import { splitSentences } from './sentences';

test.each([
  ['Look up. Is it a bird? Yes!', ['Look up. ', 'Is it a bird? ', 'Yes!']],
  ['Sie heißt „Nacht.“ Ähnlich ist der Mond.', ['Sie heißt „Nacht.“ ', 'Ähnlich ist der Mond.']],
  ['It was cast in 1952. It is bronze.', ['It was cast in 1952. ', 'It is bronze.']],
  ['Zähl die Füße. Es sind vier.', ['Zähl die Füße. ', 'Es sind vier.']],
])('splits %p into its sentences', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

test.each(['Im 19. Jahrhundert', 'Metall, z. B. Bronze', 'It is 1.5 m tall', 'Wait… for it'])(
  'keeps %p as one sentence',
  (text) => {
    expect(splitSentences(text)).toEqual([text]);
  },
);
