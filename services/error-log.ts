import type { KeyValueStorage } from './key-value-storage';

const ERROR_LOG_KEY = 'errorLog';
export const MAX_ERROR_LOG_LENGTH = 30;
const MAX_MESSAGE_LENGTH = 400;
const MAX_CAUSE_DEPTH = 3;
const REDACTION_MARK = '…';
const QUOTED_VALUE = /["“„].*["”“]/gs;
const WORD = /[^\s.,:;!?()'"]+/g;

/** `operation` is a fixed name such as "thumbnail.render". Never throws. */
export type LogError = (operation: string, error: unknown) => void;

export interface ErrorLogEntry {
  operation: string;
  /** The name and message of the error and of its causes. */
  message: string;
  /** The time of the latest occurrence. */
  loggedAt: number;
  occurrenceCount: number;
}

/** A short list on the device. It outlives a visitor, so it holds none of their text. */
export interface ErrorLog {
  logError: LogError;
  /** Newest first. */
  readEntries: () => ErrorLogEntry[];
  /** Later messages omit every word of the texts that `getVisitorTexts` then returns. */
  setVisitorTextSource: (getVisitorTexts: () => string[]) => void;
}

export function createErrorLog(storage: KeyValueStorage, getTimestamp: () => number): ErrorLog {
  let entries: ErrorLogEntry[] = [];
  let getVisitorTexts = (): string[] => [];

  function redactMessage(message: string): string {
    const visitorWords = new Set(getVisitorTexts().flatMap((text) => text.match(WORD) ?? []));
    return message
      .replace(WORD, (word) => (visitorWords.has(word) ? REDACTION_MARK : word))
      .slice(0, MAX_MESSAGE_LENGTH);
  }

  function addEntry(operation: string, error: unknown): void {
    const message = redactMessage(describeError(error));
    const repeatedEntry = entries.find(
      (entry) => entry.operation === operation && entry.message === message,
    );
    const occurrenceCount = (repeatedEntry?.occurrenceCount ?? 0) + 1;
    entries = [
      { operation, message, loggedAt: getTimestamp(), occurrenceCount },
      ...entries.filter((entry) => entry !== repeatedEntry),
    ].slice(0, MAX_ERROR_LOG_LENGTH);
  }

  try {
    entries = JSON.parse(storage.getString(ERROR_LOG_KEY) ?? '[]').filter(isEntry);
  } catch (error) {
    addEntry('errorLog.load', error);
  }

  return {
    logError(operation, error) {
      addEntry(operation, error);
      try {
        storage.setString(ERROR_LOG_KEY, JSON.stringify(entries));
      } catch (saveError) {
        addEntry('errorLog.save', saveError);
      }
    },
    readEntries: () => entries,
    setVisitorTextSource(source) {
      getVisitorTexts = source;
    },
  };
}

/** Omits quoted values: a parser quotes its input, which may be text that is not stored yet. */
function describeError(error: unknown, depth = 0): string {
  const message = String(error).replace(QUOTED_VALUE, `"${REDACTION_MARK}"`);
  const cause = depth < MAX_CAUSE_DEPTH && error instanceof Error ? error.cause : undefined;
  return cause === undefined ? message : `${message} ← ${describeError(cause, depth + 1)}`;
}

function isEntry(value: Partial<ErrorLogEntry> | null): boolean {
  return typeof value?.operation === 'string' && typeof value.message === 'string';
}
