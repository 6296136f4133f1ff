/// <reference types="jest" />
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeFilesAtomically } from '../write-files';

const rootDirectory = mkdtempSync(join(tmpdir(), 'findling-content-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTestDirectory(): string {
  return mkdtempSync(join(rootDirectory, 'test-'));
}

export function writeTestFile(
  name: string,
  data: Buffer | string,
  directory = createTestDirectory(),
): string {
  const path = join(directory, name);
  writeFilesAtomically([{ path, data }]);
  return path;
}

export function getFixturePath(name: string): string {
  return join(__dirname, 'fixtures', name);
}

/** The hash of each file under `directory`, by relative path. */
export function hashDirectory(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(directory, path)).isFile())
      .map((path) => [
        path,
        createHash('sha256')
          .update(readFileSync(join(directory, path)))
          .digest('hex'),
      ]),
  );
}
