/// <reference types="jest" />
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getById, type ContentPackage } from '@/domain/content';

import { runCommand, type CommandResult } from './run-command';
import { writeSource, type Sheets } from './synthetic-source';
import { createTestDirectory } from './test-files';

const cacheDirectory = createTestDirectory();

/** A source with its own directories. Every command first writes `sheets` as they are then. */
export class TestCollection {
  readonly sourceDirectory = createTestDirectory();
  readonly outputDirectory = createTestDirectory();
  readonly pdfPath = join(createTestDirectory(), 'plaques.pdf');

  constructor(readonly sheets: Sheets) {}

  async run(command: string, ...args: string[]): Promise<CommandResult> {
    await writeSource(this.sourceDirectory, this.sheets);
    return runCommand(
      command,
      '--source',
      this.sourceDirectory,
      '--cache',
      cacheDirectory,
      ...args,
    );
  }

  runBuild(...args: string[]): Promise<CommandResult> {
    return this.run('build', '--output', this.outputDirectory, ...args);
  }

  runPrint(...args: string[]): Promise<CommandResult> {
    return this.run('print', '--output', this.pdfPath, ...args);
  }

  async buildContent(): Promise<ContentPackage<string>> {
    expect(await this.runBuild()).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Built'),
    });
    return JSON.parse(readFileSync(join(this.outputDirectory, 'content.json'), 'utf8'));
  }

  /** What the built app knows of a plaque. */
  async buildPlaque(sculptureId: string): Promise<{ plaqueCode: string; marker: string }> {
    const { plaqueCode, markerImage } = getById(
      (await this.buildContent()).sculptures,
      sculptureId,
    );
    const marker = readFileSync(join(this.outputDirectory, `${markerImage}`), 'base64');
    return { plaqueCode, marker };
  }
}
