import type { Page } from '@playwright/test';

import generatedContent from '../../content/generated/content.json';
import { getById, type ContentPackage, type Sculpture } from '../../domain/content';
import { appendCheckDigit } from '../../domain/plaque-code';
import { tapButton } from './test';

const { objects, sculptures, quizzes } = generatedContent as ContentPackage<string>;

/** In the first room, so its marker is among the first to register. */
export const sculptureWithoutObject = sculptures.find(({ hiddenObjectId }) => !hiddenObjectId)!;

export const UNKNOWN_PLAQUE_CODE = Array.from({ length: 900 }, (_, index) =>
  appendCheckDigit(`${index + 100}`),
).find((code) => sculptures.every(({ plaqueCode }) => plaqueCode !== code))!;

/** The check digit of 123 is 4. */
export const MISTYPED_PLAQUE_CODE = '1235';

/** Returns the object at `index` in default order, with its sculpture and quiz answers. */
export function getHuntTarget(index: number) {
  const sculpture = getById(sculptures, objects[index].sculptureId);
  const { answers, correctIndex } = getById(quizzes, sculpture.quizId!);
  return {
    object: objects[index],
    sculpture,
    correctAnswer: answers[correctIndex],
    incorrectAnswer: answers[(correctIndex + 1) % answers.length],
  };
}

export async function controlFakeCamera(page: Page, actionLabel: string) {
  await tapButton(page, 'Simulated camera');
  await tapButton(page, actionLabel);
}

export function aimAtSculpture(page: Page, { titleEn, plaqueCode }: Sculpture<string>) {
  return controlFakeCamera(page, `Aim at ${titleEn}, plaque ${plaqueCode}`);
}

export async function tapDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await tapButton(page, digit);
  }
}
