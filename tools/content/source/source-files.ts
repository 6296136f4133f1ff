import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';

import { ContentError, formatList } from '../problem';
import { UNSUPPORTED_FORMAT_NAMES } from '../sheets/read-grid';
import type { SheetName } from './sheet-schemas';

export const MEDIA_DIRECTORIES = ['photos', 'markers', 'models', 'textures', 'plans'] as const;

export type MediaDirectory = (typeof MEDIA_DIRECTORIES)[number];

/** For each media directory, the absolute path of each file by the name that a cell gives it. */
export type MediaIndex = Record<MediaDirectory, Map<string, string>>;

/** The exact match, or else every name that differs only in letter case. */
export function findMatchingNames(names: readonly string[], name: string): string[] {
  const lowerCaseName = name.toLowerCase();
  return names.includes(name)
    ? [name]
    : names.filter((candidate) => candidate.toLowerCase() === lowerCaseName);
}

/** Also finds a sheet in an unsupported format, so that it is named and not reported as missing. */
export function findSheetPath(sourceDirectory: string, sheetName: SheetName): string | undefined {
  const names = existsSync(sourceDirectory) ? readdirSync(sourceDirectory).sort() : [];
  const findFiles = (extensions: string[]): string[] =>
    names.filter((name) => {
      const { name: stem, ext: extension } = parse(name.toLowerCase());
      return stem === sheetName && extensions.includes(extension);
    });
  const supportedFiles = findFiles(['.csv', '.xlsx']);
  const files =
    supportedFiles.length > 0
      ? supportedFiles
      : findFiles([...Object.keys(UNSUPPORTED_FORMAT_NAMES), '.xml']);
  if (files.length > 1) {
    const message = `${formatList(files, 'conjunction')} both exist, so it is unclear which one counts.`;
    const remedy = 'Move the one that you no longer edit to another folder.';
    throw new ContentError([{ file: files[0], message, remedy }]);
  }
  return files.length === 1 ? join(sourceDirectory, files[0]) : undefined;
}

/** Cells are looked up in this index, so no cell can name a file outside its directory. */
export function indexMediaFiles(sourceDirectory: string): MediaIndex {
  const entryNames = readdirSync(sourceDirectory);
  const entries = MEDIA_DIRECTORIES.map((directory) => {
    const [entryName] = findMatchingNames(entryNames, directory);
    return [directory, entryName ? listFiles(resolve(sourceDirectory, entryName)) : new Map()];
  });
  return Object.fromEntries(entries);
}

function listFiles(directory: string): Map<string, string> {
  return new Map(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => statSync(join(directory, name), { throwIfNoEntry: false })?.isFile())
      // macOS stores umlauts decomposed.
      .map((name) => [name.replaceAll('\\', '/').normalize('NFC'), join(directory, name)]),
  );
}
