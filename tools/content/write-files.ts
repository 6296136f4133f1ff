import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export const TEMPORARY_SUFFIX_PATTERN = /\.\d+-\d+\.tmp$/;

export interface OutputFile {
  path: string;
  data: Buffer | string;
}

/**
 * Writes all `files` under temporary names, then renames them in order. A failed write changes
 * none of them, and an interruption leaves none half written.
 */
export function writeFilesAtomically(files: OutputFile[]): void {
  const temporaryPaths: string[] = [];
  try {
    files.forEach(({ path, data }, index) => {
      mkdirSync(dirname(path), { recursive: true });
      temporaryPaths.push(`${path}.${process.pid}-${index}.tmp`);
      writeFileSync(temporaryPaths[index], data);
    });
    files.forEach(({ path }, index) => renameSync(temporaryPaths[index], path));
  } finally {
    temporaryPaths.forEach((path) => rmSync(path, { force: true }));
  }
}
