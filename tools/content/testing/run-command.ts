import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { runCli } from '../cli';

export interface CommandResult {
  exitCode: number;
  output: string;
}

export async function runCommand(...args: string[]): Promise<CommandResult> {
  const stream = new PassThrough();
  const output = text(stream);
  const exitCode = await runCli(args, { stdout: stream, stderr: stream });
  stream.end();
  return { exitCode, output: await output };
}

/** Imports an English catalogue with the columns "nr", "name" and "made". */
export function importCatalogue(
  path: string,
  sourceDirectory: string,
  ...options: string[]
): Promise<CommandResult> {
  const columnOptions = ['--id-column', 'nr', '--title-column', 'name', '--date-column', 'made'];
  const sourceOptions = ['--language', 'en', '--source', sourceDirectory];
  return runCommand('import', path, ...columnOptions, ...sourceOptions, ...options);
}
