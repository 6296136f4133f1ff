import { fireEvent } from '@testing-library/react-native';

import { advanceTime } from '@/tests/support/render-app';
import { tapElement } from '@/tests/support/touch';

import { pickInteger, pickItem, pickWeightedItem } from './random';
import { getTranslations, readScreen, type Control } from './read-screen';
import { logAction, type Session } from './session';

/** Precedes every deliberate tap. A heading counts as seen once it has been on screen this long. */
const READING_TIME_MS = 600;
const DOUBLE_TAP_INTERVAL_RANGE_MS = [80, 450] as const;
const EXIT_WEIGHT = 0.1;
const GOAL_WEIGHT = 40;
const EXIT_LABELS = (['back', 'cancel', 'close'] as const).flatMap((name) =>
  getTranslations((t) => t(`common.${name}`)),
);
const VALID_NAMES = ['Mia', 'Jörg "Ö" O’Neil', '👩‍👩‍👧 李'];
const EDGE_CASE_NAMES = ['', '  ', 'x'.repeat(80), `a${'\u0301'.repeat(479)}`, '\u202Eab\ud800'];

/** Prefers `goalLabels` and controls that were seldom tapped, and avoids leaving. */
function pickControl({ tapCounts }: Session, controls: Control[], goalLabels: string[]) {
  return pickWeightedItem(controls, ({ label }) => {
    if (goalLabels.some((goalLabel) => label.includes(goalLabel))) {
      return GOAL_WEIGHT;
    }
    return EXIT_LABELS.includes(label) ? EXIT_WEIGHT : 1 / (1 + (tapCounts.get(label) ?? 0));
  });
}

/** Every tap is at the same point, because Jest has no layout. */
function tapControl(session: Session, { label, element }: Control, seenHeadings: string[]) {
  session.taps.push({ label, seenHeadings });
  session.tapCounts.set(label, (session.tapCounts.get(label) ?? 0) + 1);
  tapElement(element);
}

/** Returns the controls that were on screen before the tap. */
export async function tapOnce(session: Session, goalLabels: string[]) {
  const earlierHeadings = readScreen().headings;
  await advanceTime(READING_TIME_MS);
  const { controls, headings } = readScreen();
  if (controls.length > 0) {
    const control = pickControl(session, controls, goalLabels);
    logAction(session, `tap "${control.label}"`);
    const seenHeadings = headings.filter((heading) => earlierHeadings.includes(heading));
    tapControl(session, control, seenHeadings);
  }
  return controls;
}

/** The second tap hits a control that has just appeared, or else the first control again. */
export async function tapTwice(session: Session, goalLabels: string[]) {
  const earlierControls = await tapOnce(session, goalLabels);
  const intervalMs = pickInteger(...DOUBLE_TAP_INTERVAL_RANGE_MS);
  await advanceTime(intervalMs);
  const { controls } = readScreen();
  const newControls = controls.filter(({ element, label }) =>
    earlierControls.every((earlier) => earlier.element !== element || earlier.label !== label),
  );
  const control =
    newControls.length > 0
      ? pickControl(session, newControls, goalLabels)
      : controls.find(({ label }) => label === session.taps.at(-1)?.label);
  if (control) {
    logAction(session, `tap "${control.label}" ${intervalMs} ms later, at the same point`);
    tapControl(session, control, []);
  }
}

export function fillTextFields(session: Session) {
  for (const { label, element } of readScreen().textFields) {
    const text = pickItem([...VALID_NAMES, pickItem(EDGE_CASE_NAMES)]);
    logAction(session, `type ${JSON.stringify(text.slice(0, 20))} into "${label}"`);
    fireEvent.changeText(element, text);
  }
}
