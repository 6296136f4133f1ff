import { render, screen } from '@testing-library/react-native';

import { DependenciesContext } from '@/context/dependencies-context';
import { testContent } from '@/tests/support/test-content';

import { Illustration } from './illustration';

function renderIllustration(objects: typeof testContent.objects) {
  render(
    <DependenciesContext value={{ content: { ...testContent, objects } } as never}>
      <Illustration name="welcome" description="A king" style={null} />
    </DependenciesContext>,
  );
}

test('shows the image when the collection holds the pictured objects', () => {
  renderIllustration(testContent.objects);

  expect(screen.getByLabelText('A king')).toBeOnTheScreen();
});

test('shows the museum’s objects when a pictured one is missing', () => {
  renderIllustration(testContent.objects.filter(({ id }) => id !== 'plate'));

  expect(
    screen.getByTestId('collection-picture', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
