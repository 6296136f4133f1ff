import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';

import { LANGUAGES } from '@/domain/language';

import type { CommandContext } from './command-context';
import { runBuild } from './commands/build';
import { runCheck } from './commands/check';
import { runImport, type ImportOptions } from './commands/import';
import { runInit } from './commands/init';
import { runPrint, type PrintOptions } from './commands/print';
import type { CatalogueFilter } from './import/read-catalogue';
import { BuildCache, DEFAULT_CACHE_DIRECTORY } from './pipeline/build-cache';
import { ContentError, formatCount } from './problem';
import { createProgressBar, type ProgressListener } from './progress';

interface Terminal {
  stdout: NodeJS.WritableStream;
  stderr: NodeJS.WritableStream;
}

interface SourceOptions {
  source: string;
  cache: string;
}

/** The extension keeps a mistyped option from overwriting a sheet or a photo. */
function requireExtension(extension: string): (path: string) => string {
  return (path) => {
    if (!path.toLowerCase().endsWith(extension)) {
      throw new InvalidArgumentError(`The file name must end in ${extension}.`);
    }
    return path;
  };
}

function appendFilter(text: string, filters: CatalogueFilter[] = []): CatalogueFilter[] {
  const [, column, value] = /^([^=]+)=(.*)$/s.exec(text) ?? [];
  if (!column) {
    throw new InvalidArgumentError('Write it as "COLUMN=VALUE".');
  }
  return [...filters, { column: column.trim(), value }];
}

function createProgram({ stdout, stderr }: Terminal, onProgress: ProgressListener): Command {
  const printSummary = (summary: string): void => void stdout.write(`${summary}\n`);
  const createContext = (options: SourceOptions): CommandContext => ({
    sourceDirectory: options.source,
    cache: new BuildCache(options.cache),
    onProgress,
  });
  const sourceOption = new Option('--source <folder>', 'your sheets, photos and models').default(
    'content/source',
  );
  const cacheOption = new Option(
    '--cache <folder>',
    'where converted files are kept for the next run',
  ).default(DEFAULT_CACHE_DIRECTORY, 'inside node_modules');

  const program = new Command('npm run content --')
    .description("Puts a museum's collection into Findling. The guide is docs/content.md.")
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .showHelpAfterError()
    .exitOverride();

  program
    .command('init')
    .description("start your museum's sheets, in place of the sample or in a new folder")
    .addOption(sourceOption)
    .action(async ({ source }: { source: string }) => printSummary(await runInit(source)));

  program
    .command('import')
    .description('create or update the sculptures sheet from a catalogue export')
    .argument('<file>', 'the export, as .csv or .xlsx')
    .requiredOption('--id-column <name>', 'the column with the inventory numbers')
    .requiredOption('--title-column <name>', 'the column with the titles')
    .option('--date-column <name>', 'the column with the dates')
    .option('--room-column <name>', 'the column with the rooms')
    .option('--material-column <name>', 'the column with the materials')
    .option('--dimensions-column <name>', 'the column with the dimensions')
    .option('--photo-column <name>', "the column with the photos' file names")
    .option('--credit-column <name>', "the column with the photos' credits")
    .option('--filter <COLUMN=VALUE>', 'only rows with this value; can be repeated', appendFilter)
    .option('--dry-run', 'list the changes without saving them')
    .addOption(
      new Option('--language <language>', 'the language of the export')
        .choices(LANGUAGES)
        .makeOptionMandatory(),
    )
    .addOption(sourceOption)
    .action(async (file: string, options: ImportOptions & { source: string }) =>
      printSummary(await runImport(file, options.source, options)),
    );

  program
    .command('check')
    .description('list every problem and how to fix it')
    .addOption(sourceOption)
    .option(
      '--report <file.html>',
      'also write a proof of every text, picture and model',
      requireExtension('.html'),
    )
    .addOption(cacheOption)
    .action(async (options: SourceOptions & { report?: string }) =>
      printSummary(await runCheck(options.report, createContext(options))),
    );

  program
    .command('build')
    .description('check, then write the package that goes into the app')
    .addOption(sourceOption)
    .option('--output <folder>', 'where the package goes', 'content/generated')
    .addOption(cacheOption)
    .action(async (options: SourceOptions & { output: string }) =>
      printSummary(await runBuild(options.output, createContext(options))),
    );

  program
    .command('print')
    .description('check, then write the plaques and the front-desk sheet as a PDF')
    .addOption(sourceOption)
    .requiredOption('--output <file.pdf>', 'the PDF to write', requireExtension('.pdf'))
    .option('--changed', 'only the plaques that are new or have changed since they were printed')
    .option('--id <id...>', 'only the plaques of these sculptures')
    .option('--new-marker', 'with --id: make the marker again from the current photo')
    .addOption(cacheOption)
    .action(async (options: SourceOptions & PrintOptions, command: Command) => {
      if (options.newMarker && !options.id) {
        command.error('error: --new-marker needs --id, which names the plaque to replace');
      }
      printSummary(await runPrint(options, createContext(options)));
    });

  return program;
}

function isFileSystemError(error: unknown): error is NodeJS.ErrnoException {
  return typeof error === 'object' && error !== null && 'syscall' in error;
}

/** Returns the exit status. Rejects only for a defect of the tool. */
export async function runCli(args: string[], terminal: Terminal): Promise<number> {
  const { onProgress, stop: stopProgress } = createProgressBar(terminal.stderr);
  try {
    await createProgram(terminal, onProgress)
      .parseAsync(args, { from: 'user' })
      .finally(stopProgress);
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof ContentError) {
      terminal.stderr.write(
        `\n${error.message}\n\n${formatCount(error.problems.length, 'problem')} to fix.\n`,
      );
      return 1;
    }
    if (isFileSystemError(error)) {
      const remedy =
        'Check the path, close the file in other programs, and make sure that the disk is not full.';
      terminal.stderr.write(
        `\nA file could not be read or saved.\n  ${error.message}\n  To fix: ${remedy}\n`,
      );
      return 1;
    }
    throw error;
  }
}
