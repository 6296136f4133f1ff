import { LANGUAGES } from '@/domain/language';

import type { TableSchema } from '../sheets/read-table';

// Format version 1. Museums' files depend on these names: add optional columns, rename none.

export const FACT_FIELDS = ['fact_1', 'fact_2', 'fact_3', 'fact_4'];
export const ANSWER_FIELDS = ['answer_1', 'answer_2', 'answer_3', 'answer_4'];

function expandLanguages(...fields: string[]): string[] {
  return fields.flatMap((field) => LANGUAGES.map((language) => `${field}_${language}`));
}

export const DATE_COLUMNS = expandLanguages('date');

export const PHOTO_REGION_COLUMNS = ['photo_x', 'photo_y', 'photo_radius'];
export const PLAN_COLUMNS = ['plan', 'plan_x', 'plan_y', 'plan_width', 'plan_height'];

const LABEL_COLUMNS = [...expandLanguages('material'), 'dimensions', 'shapes'];

/** A version 1 source may have a column of its own with a similar name, such as "material". */
export const COLUMNS_ADDED_AFTER_VERSION_1 = [...LABEL_COLUMNS, ...PHOTO_REGION_COLUMNS];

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
    ],
    optionalColumns: [
      ...expandLanguages('date', 'room', 'alt_text', 'fact_3', 'fact_4'),
      'photo_credit',
      'marker',
      'marker_width_cm',
      ...LABEL_COLUMNS,
    ],
  },
  objects: {
    columns: [
      'id',
      'default_order',
      ...expandLanguages('name'),
      'kind',
      'model',
      'texture',
      'finish',
      'size_cm',
      'sculpture_id',
      ...expandLanguages('hint', 'clue'),
      ...PHOTO_REGION_COLUMNS,
    ],
    optionalColumns: PHOTO_REGION_COLUMNS,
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
  surfaces: { columns: ['id', ...expandLanguages('name'), 'texture', 'finish'] },
  rooms: {
    columns: [...expandLanguages('room', 'name'), ...PLAN_COLUMNS],
    optionalColumns: [...expandLanguages('name'), ...PLAN_COLUMNS],
  },
  museum: { columns: ['key', ...expandLanguages('text')] },
} satisfies Record<string, TableSchema>;

export type SheetName = keyof typeof SHEET_SCHEMAS;
