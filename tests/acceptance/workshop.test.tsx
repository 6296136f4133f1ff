import { screen } from '@testing-library/react-native';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { ObjectGridCanvas } from '@/rendering/three/object-grid-canvas';
import { pressButton, renderApp } from '@/tests/support/render-app';
import { object, signWork } from '@/tests/support/visit';
import { getDrawnFigure, openWorkshop } from '@/tests/support/workshop-driver';

describe('5. collect', () => {
  async function collectObject(collectedCount = 0) {
    await renderApp('ar_unsupported', { url: '/gallery', foundCount: 5, collectedCount });
    await pressButton(`Collect ${object.nameEn}`);
  }

  test('shows the 3D preview in the slot', async () => {
    await collectObject();

    expect(screen.UNSAFE_getByType(ObjectGridCanvas).props.previews).toMatchObject([
      { objectId: object.id },
    ]);
  });

  test('adds the object to the Workshop tray', async () => {
    await collectObject(4);

    await pressButton('Workshop');

    expect(await screen.findByRole('button', { name: `Add ${object.nameEn}` })).toBeOnTheScreen();
  });
});

describe('6. empty workshop', () => {
  test('shows "Find objects first"', async () => {
    await renderApp('nothing_found');

    await pressButton('Workshop');

    expect(await screen.findByText('Find objects first')).toBeOnTheScreen();
  });
});

describe('7. scale limit', () => {
  test('keeps the scale at 4× after +', async () => {
    await openWorkshop(1);
    for (let step = 0; step < 8; step++) {
      await pressButton('Enlarge');
    }
    expect(screen.getByText('4×')).toBeOnTheScreen();

    await pressButton('Enlarge');

    expect(getDrawnFigure().parts[0].scale).toBe(4);
  });
});

describe('8. sign a work', () => {
  test('shows an error for an empty title', async () => {
    await openWorkshop(3);
    await pressButton('Finish');

    await signWork('Mia', '');

    expect(screen.getByText('Give your work a title.')).toBeOnTheScreen();
  });

  test('lists the work in the Studio after both names are given', async () => {
    await openWorkshop(3);
    await pressButton('Finish');
    await signWork('Mia', '');

    await signWork('Mia', 'Moon Walker');
    await pressButton('Back');

    expect(screen).toHavePathname('/studio');
    expect(screen.getByRole('button', { name: /^Moon Walker/ })).toBeOnTheScreen();
  });
});

describe('9. multiple works', () => {
  test('loads each work’s own parts', async () => {
    await renderApp('all_collected', {
      url: '/studio',
      finishedCreationCount: 2,
      isArSupported: false,
    });

    for (const { title, parts } of SAMPLE_FIGURES.slice(0, 2)) {
      await pressButton(`Actions for ${title}`);
      await pressButton('Open');
      await screen.findByRole('button', { name: 'Finish' });

      const expectedParts = parts.map(({ objectId, scale }) => ({ objectId, scale }));
      expect(getDrawnFigure().parts).toMatchObject(expectedParts);
      await pressButton('Back');
    }
  });
});
