import { parse } from 'node:path/posix';

import { LANGUAGES, type Language, type Localized } from '@/domain/language';

import { formatCount, formatList, type Problem, type ProblemLocation } from '../problem';
import { unescapeCell } from '../sheets/csv';
import type { TableRecord, TableSchema } from '../sheets/read-table';
import { getMaxTextLength } from './sheet-schemas';
import { findMatchingNames, type MediaDirectory, type MediaIndex } from './source-files';

const LANGUAGE_NAMES: Record<Language, string> = { de: 'German', en: 'English' };
const YES_PATTERN = /^(yes|y|ja|j|true|wahr|1|x)$/i;
export const NO_PATTERN = /^(no|n|nein|false|falsch|0)$/i;

interface SheetContext {
  file: string;
  schema: TableSchema;
  mediaIndex: MediaIndex;
  problems: Problem[];
}

interface NumberRange {
  min: number;
  max: number;
}

function parseDecimal(text: string): number {
  return /^\d+([.,]\d+)?(E[+-]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function parseInteger(text: string): number {
  const value = parseDecimal(text);
  return Number.isInteger(value) ? value : NaN;
}

/** Rounds to four decimals, so that content.json shows no floating-point error. */
function divideByHundred(value: number): number {
  return Math.round(value * 100) / 10_000;
}

/** Reads typed values from one row. An invalid cell adds one problem and yields '' or NaN. */
export class RowReader {
  readonly location: ProblemLocation;

  constructor(
    private readonly record: TableRecord,
    private readonly context: SheetContext,
  ) {
    this.location = { file: context.file, row: record.rowNumber };
  }

  reportProblem(column: string, message: string, remedy: string): void {
    this.context.problems.push({ ...this.location, column, message, remedy });
  }

  /** The cell's text, unchecked. */
  getCell(column: string): string {
    return unescapeCell(this.record.cells[column]);
  }

  readText(column: string, remedyIfEmpty = 'Fill it in.'): string {
    const text = this.getCell(column);
    if (!text && !this.context.schema.optionalColumns?.includes(column)) {
      this.reportProblem(column, 'The cell is empty.', remedyIfEmpty);
    }
    this.checkLength(column, getMaxTextLength(column));
    return text;
  }

  checkLength(column: string, maxLength: number): void {
    const { length } = [...this.getCell(column)];
    if (length > maxLength) {
      const message = `The text has ${formatCount(length, 'character')}. The limit is ${maxLength.toLocaleString('en')}.`;
      this.reportProblem(column, message, 'Shorten it, so that it fits on a phone.');
    }
  }

  /** Reads yes or no, as people and spreadsheet programs write them. An empty cell is yes. */
  readBoolean(column: string): boolean {
    const text = this.getCell(column);
    if (text && !YES_PATTERN.test(text) && !NO_PATTERN.test(text)) {
      this.reportProblem(column, `"${text}" is not one of the choices.`, 'Enter "yes" or "no".');
    }
    return !NO_PATTERN.test(text);
  }

  /** An optional field may be empty in both languages, but not in one. */
  readTranslations(field: string): Record<Language, string> {
    const hasText = LANGUAGES.some((language) => this.getCell(`${field}_${language}`));
    const readTranslation = (language: Language): string => {
      const column = `${field}_${language}`;
      const remedy = `Add the ${LANGUAGE_NAMES[language]} text.`;
      if (hasText && !this.getCell(column)) {
        this.reportProblem(
          column,
          `The ${LANGUAGE_NAMES[language]} translation is missing.`,
          remedy,
        );
        return '';
      }
      return this.readText(column, remedy);
    };
    return { de: readTranslation('de'), en: readTranslation('en') };
  }

  readLocalized<Key extends string>(key: Key, field: string = key): Localized<Key> {
    const { de, en } = this.readTranslations(field);
    return { [`${key}De`]: de, [`${key}En`]: en } as Localized<Key>;
  }

  readChoice<Choice extends string>(
    column: string,
    choices: readonly Choice[],
  ): Choice | undefined {
    const remedy = `Enter ${formatList(choices, 'disjunction')}.`;
    const text = this.readText(column, remedy);
    const choice = choices.find((candidate) => candidate === text.toLowerCase());
    if (text && !choice) {
      this.reportProblem(column, `"${text}" is not one of the choices.`, remedy);
    }
    return choice;
  }

  readInteger(column: string, range: NumberRange): number {
    const remedy = `Enter a whole number from ${range.min} to ${range.max}.`;
    return this.readNumber(column, range, parseInteger, remedy);
  }

  /** Reads a length in centimetres and returns it in metres. */
  readLength(column: string, range: NumberRange): number {
    const remedy = `Enter centimetres, from ${range.min} to ${range.max}, such as 15 or 12.5.`;
    const parseLength = (text: string): number => parseDecimal(text.replace(/\s*cm$/i, ''));
    const reason = 'is not a plausible size in centimetres.';
    return divideByHundred(this.readNumber(column, range, parseLength, remedy, reason));
  }

  /** Reads a percentage and returns it as a fraction. */
  readFraction(column: string, range: NumberRange): number {
    const remedy = `Enter a percentage from ${range.min} to ${range.max}, such as 40 or 12.5.`;
    const parsePercent = (text: string): number => parseDecimal(text.replace(/\s*%$/, ''));
    return divideByHundred(this.readNumber(column, range, parsePercent, remedy));
  }

  private readNumber(
    column: string,
    { min, max }: NumberRange,
    parseText: (text: string) => number,
    remedy: string,
    reason = 'is not possible here.',
  ): number {
    const text = this.readText(column, remedy);
    const value = parseText(text);
    if (value >= min && value <= max) {
      return value;
    }
    if (text) {
      this.reportProblem(column, `"${text}" ${reason}`, remedy);
    }
    return NaN;
  }

  /** Whether all `columns` are filled in. They belong together, so a gap among them is a problem. */
  hasCompleteGroup(columns: string[]): boolean {
    const emptyColumns = columns.filter((column) => !this.getCell(column));
    if (emptyColumns.length > 0 && emptyColumns.length < columns.length) {
      const remedy = `Fill in all of ${formatList(columns, 'conjunction')}, or none.`;
      emptyColumns.forEach((column) => this.reportProblem(column, 'The cell is empty.', remedy));
    }
    return emptyColumns.length === 0;
  }

  readFilePath(column: string, directory: MediaDirectory): string {
    const text = this.readText(column, `Enter the name of a file in the folder "${directory}".`);
    if (!text) {
      return '';
    }
    const paths = this.context.mediaIndex[directory];
    const names = [...paths.keys()];
    const name = text.replaceAll('\\', '/').replace(new RegExp(`^${directory}/`, 'i'), '');
    const matches = findMatchingNames(names, name);
    if (matches.length === 1) {
      return paths.get(matches[0]) ?? '';
    }

    const stem = parse(name).name.toLowerCase();
    const similarNames = names.filter((candidate) => parse(candidate).name.toLowerCase() === stem);
    this.reportProblem(
      column,
      `There is no file "${name}" in the folder "${directory}".`,
      similarNames.length > 0
        ? `If you mean ${formatList(similarNames, 'disjunction')}, enter exactly that.`
        : 'Copy the file into that folder, or correct the name.',
    );
    return '';
  }
}
