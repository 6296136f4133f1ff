import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, FlatList } from 'react-native';

import collectBurst from '@/assets/lottie/collect_burst.json';
import { LottieAnimation } from '@/components/lottie-animation';
import { durationsMs } from '@/constants/motion';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects } = testContent;
const foundObject = objects[1];
const lastObject = objects[11];
const CELEBRATION_TITLE = 'All twelve are yours!';

function renderGallery(foundCount = 2, collectedCount = 1) {
  return renderApp('in_progress', { url: '/gallery', foundCount, collectedCount });
}

async function navigateTo(url: '/' | '/gallery') {
  act(() => router.navigate(url));
  await advanceTime(0);
}

describe('slots', () => {
  test('are all locked before the first find', async () => {
    await renderGallery(0, 0);

    expect(screen.getAllByRole('button', { name: /^Hidden object/ })).toHaveLength(12);
  });

  test('do not name a locked object', async () => {
    await renderGallery();

    expect(screen.queryByText(lastObject.nameEn)).toBeNull();
  });
});

test.each([
  [0, 0, 'Tap a shape to see its hint.'],
  [2, 1, 'One find is waiting for you.'],
  [4, 1, '3 finds are waiting for you.'],
  [5, 5, '7 objects are still hidden.'],
  [12, 12, 'Your collection is complete.'],
])('summarises %d found and %d collected as "%s"', async (foundCount, collectedCount, message) => {
  await renderGallery(foundCount, collectedCount);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('Collect', () => {
  test('persists across a restart', async () => {
    const { restartApp } = await renderGallery();

    await pressButton(`Collect ${foundObject.nameEn}`);
    await restartApp('/gallery');

    expect(screen.getByText('2/12 collected')).toBeOnTheScreen();
  });

  test('is announced', async () => {
    await renderGallery();

    await pressButton(`Collect ${foundObject.nameEn}`);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(`${foundObject.nameEn} collected`),
    );
  });

  test('does not interrupt the animation of the previous object', async () => {
    await renderGallery(2, 0);
    await pressButton(`Collect ${objects[0].nameEn}`);

    await pressButton(`Collect ${objects[1].nameEn}`);

    const animations = screen.UNSAFE_getAllByType(LottieAnimation);
    expect(animations.filter(({ props }) => props.source === collectBurst)).toHaveLength(2);
  });

  test('opens no sheet over its animation', async () => {
    await renderGallery();

    await pressButton(`Collect ${foundObject.nameEn}`);
    await pressButton(foundObject.nameEn);

    expect(screen.queryByText('Found at')).toBeNull();
  });
});

describe('Collect all', () => {
  test('collects every found object and no locked one', async () => {
    const { restartApp } = await renderGallery(6, 3);

    await pressButton('Collect all');
    await restartApp('/gallery');

    expect(screen.getByText('6/12 collected')).toBeOnTheScreen();
  });

  test('does not replace the Collect button of each slot', async () => {
    await renderGallery(6, 3);

    expect(screen.getAllByText('Collect')).toHaveLength(3);
  });
});

describe('the invitation to build', () => {
  const TITLE = 'Enough for a first figure!';

  async function collectObjectAt(index: number) {
    await pressButton(`Collect ${objects[index].nameEn}`);
    await advanceTime(durationsMs.reward);
  }

  test('does not follow the second object', async () => {
    await renderGallery(2, 1);

    await collectObjectAt(1);

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('follows the third object and leads to the Workshop', async () => {
    await renderGallery(3, 2);
    await collectObjectAt(2);

    await pressButton('Open the Workshop');

    expect(screen).toHavePathname('/workshop');
  });

  test('does not repeat after a restart', async () => {
    const { restartApp } = await renderGallery(4, 2);
    await collectObjectAt(2);
    await pressButton('Later');
    await restartApp('/gallery');

    await collectObjectAt(3);

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('the celebration', () => {
  async function collectLastObject() {
    const app = await renderGallery(12, 11);
    await pressButton(`Collect ${lastObject.nameEn}`);
    return app;
  }

  test('follows the twelfth object and leads to the Workshop', async () => {
    await collectLastObject();
    await advanceTime(durationsMs.reward);

    await pressButton('Open the Workshop');

    expect(screen).toHavePathname('/workshop');
  });

  test('scrolls back to the banner with the Build button', async () => {
    await collectLastObject();
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await advanceTime(durationsMs.reward);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 0 });
  });

  test('does not follow the eleventh object', async () => {
    await renderGallery(12, 10);

    await pressButton(`Collect ${lastObject.nameEn}`);
    await advanceTime(durationsMs.reward);

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test('does not repeat when a complete Gallery opens', async () => {
    await renderGallery(12, 12);

    await advanceTime(durationsMs.reward);

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  async function leaveDuringAnimation() {
    const app = await collectLastObject();
    await navigateTo('/');
    await advanceTime(durationsMs.reward);
    return app;
  }

  test('does not cover another tab', async () => {
    await leaveDuringAnimation();

    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test('opens when a visitor who changed tabs returns', async () => {
    await leaveDuringAnimation();

    await navigateTo('/gallery');

    expect(screen.getByText(CELEBRATION_TITLE)).toBeOnTheScreen();
  });

  test('is cancelled by a reset while it is pending', async () => {
    const { stores } = await leaveDuringAnimation();
    await act(() => stores.resetProgress());

    await navigateTo('/gallery');

    expect(screen.queryByRole('button', { name: 'Open the Workshop' })).toBeNull();
  });
});
