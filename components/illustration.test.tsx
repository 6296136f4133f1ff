import { screen } from '@testing-library/react-native';

import type { ContentPackage } from '@/domain/content';
import { renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const contentWithoutPlate: ContentPackage = JSON.parse(
  JSON.stringify(testContent).replaceAll('"plate"', '"horseshoe"'),
);

test('shows the image when the collection holds the pictured objects', async () => {
  await renderApp('first_launch');

  expect(screen.getByLabelText(/^A king built from/)).toBeOnTheScreen();
});

test('shows the museum’s objects when a pictured one is missing', async () => {
  await renderApp('first_launch', { dependencies: { content: contentWithoutPlate } });

  expect(
    screen.getByTestId('collection-picture', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
