const SENTENCE_END = String.raw`[.!?…]["'“”‘’«»]?\s+`;
/** An ordinal ("19. Jahrhundert"), an initial ("z. B.") or a common abbreviation. */
const ABBREVIATION = String.raw`(?:^|\s)(?:\d{1,2}|[A-Za-z]|Dr|Mr|Mrs|St|Nr|No|ca|bzw)\.\s+`;
const SENTENCE_BOUNDARY = new RegExp(`(?<=${SENTENCE_END})(?<!${ABBREVIATION})(?=[^\\sa-zäöü])`);

/** Each sentence keeps its trailing white space, so that joining them gives `text`. */
export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}
