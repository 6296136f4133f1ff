import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { ContentError } from '../problem';
import type { OutputFile } from '../write-files';

const HISTORY_FILE = 'imported.json';

/** For each id, the text by column that the last import read. It tells an edit from an update. */
export type ImportHistory = Map<string, Partial<Record<string, string>>>;

const historySchema = z.array(z.tuple([z.string(), z.record(z.string(), z.string())]));

export function readImportHistory(sourceDirectory: string): ImportHistory {
  const path = join(sourceDirectory, HISTORY_FILE);
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '[]';
  try {
    return new Map(historySchema.parse(JSON.parse(text)));
  } catch (cause) {
    const message = 'This file records the last import, and it is damaged.';
    const remedy = 'Delete it. The next import then changes no cell that is filled in.';
    throw new ContentError([{ file: HISTORY_FILE, message, remedy }], { cause });
  }
}

export function createHistoryFile(sourceDirectory: string, history: ImportHistory): OutputFile {
  const lines = [...history].map((entry) => JSON.stringify(entry));
  return { path: join(sourceDirectory, HISTORY_FILE), data: `[\n${lines.join(',\n')}\n]\n` };
}
