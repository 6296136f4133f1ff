import { createHash } from 'node:crypto';
import { closeSync, existsSync, openSync, readdirSync, readSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import cacache from 'cacache';
import sharp from 'sharp';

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
  'tools/content/pipeline/model-steps.ts',
  'tools/content/rendering',
  'tools/seeded-random.ts',
];

/** A pure function of `parameters` and of the contents of `inputPaths`. */
export interface BuildStep {
  name: string;
  inputPaths: string[];
  parameters?: unknown;
  /** `cache` holds the results of the steps that this one builds on. */
  run: (cache: BuildCache) => Promise<Buffer | string>;
}

const hashChunk = Buffer.alloc(2 ** 20);

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

/** Reads in chunks, because a TIFF can have gigabytes. */
function computeFileHash(path: string): string {
  const hash = createHash('sha256');
  const descriptor = openSync(path, 'r');
  try {
    let byteCount;
    while ((byteCount = readSync(descriptor, hashChunk)) > 0) {
      hash.update(hashChunk.subarray(0, byteCount));
    }
    return hash.digest('hex');
  } finally {
    closeSync(descriptor);
  }
}

function hashStepCode(): string {
  const paths = STEP_CODE_PATHS.map((path) => join(PROJECT_DIRECTORY, path)).flatMap((path) =>
    path.endsWith('.ts') ? path : readdirSync(path).map((file) => join(path, file)),
  );
  return hashJson([
    paths.filter((path) => /(?<!\.test)\.ts$/.test(path)).map(computeFileHash),
    sharp.versions,
  ]);
}

/** Stores each step's result under a hash of its inputs and code. An instance serves one command. */
export class BuildCache {
  private readonly codeHash = hashStepCode();
  private readonly fileHashes = new Map<string, string>();
  private readonly resultPathsByKey = new Map<string, Promise<string>>();

  constructor(private readonly directory: string) {}

  hashFile(path: string): string {
    const hash = this.fileHashes.get(path) ?? computeFileHash(path);
    this.fileHashes.set(path, hash);
    return hash;
  }

  /** Independent of file names, modification times and the machine. */
  hashInputs({ name, parameters, inputPaths }: BuildStep): string {
    return hashJson([name, parameters, inputPaths.map((path) => this.hashFile(path))]);
  }

  /** Runs `step` unless its result is stored or being computed. */
  getResultPath(step: BuildStep): Promise<string> {
    const key = hashJson([this.codeHash, this.hashInputs(step)]);
    const path = this.resultPathsByKey.get(key) ?? this.findOrStoreResult(key, step);
    this.resultPathsByKey.set(key, path);
    return path;
  }

  private async findOrStoreResult(key: string, step: BuildStep): Promise<string> {
    const entry = await cacache.get.info(this.directory, key);
    if (entry && existsSync(entry.path)) {
      return entry.path;
    }
    await cacache.put(this.directory, key, await step.run(this));
    return this.findOrStoreResult(key, step);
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
