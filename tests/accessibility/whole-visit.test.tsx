import { fireEvent, screen } from '@testing-library/react-native';

import { getById } from '@/domain/content';
import { typePlaqueCode } from '@/tests/support/hunt';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import { signWork, tapObject } from '@/tests/support/visit';

const { objects, sculptures } = testContent;

test('plays a whole visit by role and label, with no camera and no drag', async () => {
  const { restartApp } = await renderApp('first_launch', { isArSupported: false });
  await pressButton('Let’s go');
  await pressButton('Skip');

  await pressButton('Hunt');
  for (const { sculptureId } of objects) {
    await typePlaqueCode(getById(sculptures, sculptureId).plaqueCode);
    await tapObject();
    await pressButton('Continue');
    await pressButton('Skip');
  }

  await pressButton('Collect them in the Gallery');
  for (const { nameEn } of objects) {
    await pressButton(`Collect ${nameEn}`);
  }
  await advanceTime(2000);
  await pressButton('Open the Workshop');
  await pressButton('Skip');

  await pressButton(`Add ${objects[0].nameEn}`);
  await pressButton(`Add ${objects[1].nameEn}`);
  await pressButton('Enlarge');
  await pressButton('Parts');
  await pressButton('Move left');
  fireEvent.press(screen.getByRole('radio', { name: 'Rotate' }));
  await pressButton('Lean left');
  await pressButton('Done');
  await pressButton('Mirror');
  await pressButton('Finish');
  await signWork('Mia', 'Moon Walker');

  await restartApp('/studio');
  await pressButton(/^Moon Walker/);
  expect(await screen.findByText(/3 parts/)).toBeOnTheScreen();
});
