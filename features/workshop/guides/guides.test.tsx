import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { ScrollView } from 'react-native';

import { GUIDES } from '@/domain/figure/guides/guides';
import { workshop } from '@/locales/en';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { getDrawnFigure, OBJECT_NAMES, openWorkshop } from '@/tests/support/workshop-driver';

jest.mock('expo-haptics');

const ADD_LABEL = `Add ${OBJECT_NAMES[0]}`;

async function completeGuideWithOneObject() {
  await openWorkshop(0, { foundCount: 1, collectedCount: 1 });
  await pressButton('Face');
  for (let slotIndex = 0; slotIndex < GUIDES.face.length; slotIndex++) {
    await pressButton(ADD_LABEL);
  }
}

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

test('scrolls to the suggested tile at each step, also when it stays the same', async () => {
  await openWorkshop(0, { foundCount: 1, collectedCount: 1 });
  await pressButton('Face');
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton(ADD_LABEL);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});

test('can be completed with a single collected object', async () => {
  await completeGuideWithOneObject();

  expect(screen.getByRole('heading', { name: workshop.guide.done })).toBeOnTheScreen();
});

test('plays the success haptic once, although a sheet hides the completed guide', async () => {
  jest.mocked(notificationAsync).mockClear();
  await completeGuideWithOneObject();

  await pressButton('Parts');
  await pressButton('Done');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('speaks each step while read aloud is on', async () => {
  const { speech, stores } = await openWorkshop(0);
  act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));
  await pressButton('Bird');

  await pressButton(ADD_LABEL);
  await advanceTime(5000);

  expect(speech.spokenTexts).toContain(`Now ${workshop.guide.slots[GUIDES.bird[1].name]}`);
});

describe('after Free', () => {
  beforeEach(async () => {
    await openWorkshop(0);
    await pressButton('Free');
  });

  test('the prompt asks for an object', () => {
    expect(screen.getByText(workshop.empty.freeMessage)).toBeOnTheScreen();
  });

  test('Ideas shows the guides again', async () => {
    await pressButton('Ideas');

    expect(screen.getByRole('button', { name: 'Bird' })).toBeOnTheScreen();
  });
});
