import { LANGUAGES } from '@/domain/language';

import type { TableSchema } from '../sheets/read-table';

// Museums' files depend on these names: add optional columns, rename none.

export const FACT_FIELDS = ['fact_1', 'fact_2', 'fact_3', 'fact_4'];
export const ANSWER_FIELDS = ['answer_1', 'answer_2', 'answer_3', 'answer_4'];

function expandLanguages(...fields: string[]): string[] {
  return fields.flatMap((field) => LANGUAGES.map((language) => `${field}_${language}`));
}

export const DATE_COLUMNS = expandLanguages('date');

export const PHOTO_REGION_COLUMNS = ['photo_x', 'photo_y', 'photo_radius'];
export const PLAN_COLUMNS = ['plan', 'plan_x', 'plan_y', 'plan_width', 'plan_height'];

const ORIENTATION_COLUMNS = ['up', 'turn'];
const LABEL_COLUMNS = [...expandLanguages('material'), 'dimensions', 'shapes'];

/** A version 1 source may have a column of its own with a similar name, such as "material". */
export const COLUMNS_ADDED_AFTER_VERSION_1 = [
  ...LABEL_COLUMNS,
  ...PHOTO_REGION_COLUMNS,
  ...ORIENTATION_COLUMNS,
  'on_display',
  'former_id',
];

// By `getFieldName`. `text` is the museum sheet's.
const MAX_TEXT_LENGTHS: Partial<Record<string, number>> = {
  id: 100,
  title: 300,
  date: 100,
  room: 60,
  material: 200,
  dimensions: 300,
  photo_credit: 200,
  alt_text: 600,
  fact: 1000,
  name: 60,
  hint: 200,
  clue: 100,
  question: 250,
  answer: 150,
  explanation: 500,
  text: 30_000,
};

/** A column's name without its number and language: "fact" for "fact_2_de". */
export function getFieldName(column: string): string {
  return column.replace(/(_\d)?_(de|en)$/, '');
}

export function getMaxTextLength(column: string): number {
  return MAX_TEXT_LENGTHS[getFieldName(column)] ?? Infinity;
}

export const SHEET_SCHEMAS = {
  sculptures: {
    columns: [
      'id',
      ...expandLanguages('title', 'date', 'room'),
      'photo',
      'photo_credit',
      ...expandLanguages('alt_text'),
      'marker',
      'marker_width_cm',
      ...expandLanguages(...FACT_FIELDS),
      ...LABEL_COLUMNS,
      'on_display',
      'former_id',
    ],
    optionalColumns: [
      ...expandLanguages('date', 'room', 'alt_text', 'fact_3', 'fact_4'),
      'photo_credit',
      'marker',
      'marker_width_cm',
      ...LABEL_COLUMNS,
      'on_display',
      'former_id',
    ],
  },
  objects: {
    columns: [
      'id',
      'default_order',
      ...expandLanguages('name'),
      'kind',
      'model',
      ...ORIENTATION_COLUMNS,
      'texture',
      'finish',
      'size_cm',
      'sculpture_id',
      ...expandLanguages('hint', 'clue'),
      ...PHOTO_REGION_COLUMNS,
      'former_id',
    ],
    optionalColumns: [...ORIENTATION_COLUMNS, 'texture', ...PHOTO_REGION_COLUMNS, 'former_id'],
  },
  quizzes: {
    columns: [
      'sculpture_id',
      ...expandLanguages('question', ...ANSWER_FIELDS),
      'correct_answer',
      ...expandLanguages('explanation'),
    ],
    optionalColumns: expandLanguages('answer_4'),
  },
  surfaces: {
    columns: ['id', ...expandLanguages('name'), 'texture', 'finish', 'former_id'],
    optionalColumns: ['former_id'],
  },
  rooms: {
    columns: [...expandLanguages('room', 'name'), ...PLAN_COLUMNS],
    optionalColumns: [...expandLanguages('name'), ...PLAN_COLUMNS],
  },
  museum: { columns: ['key', ...expandLanguages('text')] },
} satisfies Record<string, TableSchema>;

export type SheetName = keyof typeof SHEET_SCHEMAS;
