import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { writeFilesAtomically } from '../write-files';

const PROJECT_DIRECTORY = join(__dirname, '../../..');

export const DEFAULT_CACHE_DIRECTORY = join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/findling-content',
);

// The code that decides what a step returns.
const STEP_CODE_PATHS = [
  'domain/object-image.ts',
  'tools/content/images',
  'tools/content/markers',
  'tools/content/models',
  'tools/content/pipeline/build-steps.ts',
  'tools/content/rendering',
];

/** A pure function of `parameters` and of the contents of `inputPaths`. */
export interface BuildStep {
  name: string;
  inputPaths: string[];
  parameters?: unknown;
  run: () => Promise<Buffer | string>;
}

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

function hashFile(path: string): string {
  return createHash('sha256').update(readFileSync(path)).digest('hex');
}

function hashStepCode(): string {
  const paths = STEP_CODE_PATHS.map((path) => join(PROJECT_DIRECTORY, path)).flatMap((path) =>
    path.endsWith('.ts') ? path : readdirSync(path).map((file) => join(path, file)),
  );
  return hashJson([
    paths.filter((path) => /(?<!\.test)\.ts$/.test(path)).map(hashFile),
    sharp.versions,
  ]);
}

/** Stores each step's result under a hash of its inputs and code. An instance serves one command. */
export class BuildCache {
  private readonly codeHash = hashStepCode();
  private readonly fileHashes = new Map<string, string>();
  private readonly runsByPath = new Map<string, Promise<void>>();

  constructor(private readonly directory: string) {}

  /** Independent of file names, modification times and the machine. */
  hashInputs({ name, parameters, inputPaths }: BuildStep): string {
    for (const path of inputPaths) {
      this.fileHashes.set(path, this.fileHashes.get(path) ?? hashFile(path));
    }
    return hashJson([name, parameters, inputPaths.map((path) => this.fileHashes.get(path))]);
  }

  /** Runs `step` unless its result is stored. */
  async getResultPath(step: BuildStep): Promise<string> {
    const path = join(this.directory, hashJson([this.codeHash, this.hashInputs(step)]));
    if (!this.runsByPath.has(path) && !existsSync(path)) {
      this.runsByPath.set(
        path,
        step.run().then((data) => writeFilesAtomically([{ path, data }])),
      );
    }
    await this.runsByPath.get(path);
    return path;
  }

  async getResult(step: BuildStep): Promise<Buffer> {
    return readFile(await this.getResultPath(step));
  }

  async getJsonResult<Result>(
    step: Omit<BuildStep, 'run'> & { run: () => Promise<Result> },
  ): Promise<Result> {
    const json = await this.getResult({
      ...step,
      run: async () => JSON.stringify(await step.run()),
    });
    return JSON.parse(json.toString());
  }
}
