import { act, screen } from '@testing-library/react-native';

import { GUIDES } from '@/domain/figure/guides/guides';
import { workshop } from '@/locales/en';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { getDrawnFigure, OBJECT_NAMES, openWorkshop } from '@/tests/support/workshop-driver';

const ADD_LABEL = `Add ${OBJECT_NAMES[0]}`;

test('shows the first slot as a ghost', async () => {
  await openWorkshop(0);

  await pressButton('Bird');

  expect(getDrawnFigure().ghostParts).toHaveLength(1);
});

test('marks one tile as suggested', async () => {
  await openWorkshop(0);

  await pressButton('Bird');

  expect(screen.getAllByHintText(workshop.guide.suggested)).toHaveLength(1);
});

test('can be completed with a single collected object', async () => {
  await openWorkshop(0, { foundCount: 1, collectedCount: 1 });
  await pressButton('Face');

  for (let slotIndex = 0; slotIndex < GUIDES.face.length; slotIndex++) {
    await pressButton(ADD_LABEL);
  }

  expect(screen.getByRole('heading', { name: workshop.guide.done })).toBeOnTheScreen();
});

test('speaks each step while read aloud is on', async () => {
  const { speech, stores } = await openWorkshop(0);
  act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));
  await pressButton('Bird');

  await pressButton(ADD_LABEL);
  await advanceTime(5000);

  expect(speech.spokenTexts).toContain(`Now ${workshop.guide.slots[GUIDES.bird[1].name]}`);
});

test('gives way to the actions on Free', async () => {
  await openWorkshop(0);

  await pressButton('Free');

  expect(screen.getByRole('button', { name: 'Parts' })).toBeOnTheScreen();
});
