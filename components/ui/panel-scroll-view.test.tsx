import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createI18n } from '@/locales/create-i18n';

import { PanelScrollView } from './panel-scroll-view';

/** The viewport is 400 points high. */
async function renderPanel(contentHeight: number, offsetY: number) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PanelScrollView />
    </I18nextProvider>,
  );
  const scrollView = screen.getByTestId('panel-scroll-view');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  await fireEventAsync(scrollView, 'contentSizeChange', 390, contentHeight);
  await fireEventAsync.scroll(scrollView, { nativeEvent: { contentOffset: { y: offsetY } } });
}

test.each([
  ['text follows below', 1, 900, 0],
  ['the text fits', 0, 400, 0],
  ['the text is scrolled to its end', 0, 900, 500],
])('when %s, shows %d chevrons', async (_state, expectedCount, contentHeight, offsetY) => {
  await renderPanel(contentHeight, offsetY);

  expect(screen.queryAllByRole('button', { name: 'Show more' })).toHaveLength(expectedCount);
});

test.each([
  [0, 280],
  [400, 500],
])('scrolls from offset %d to %d on a press of the chevron', async (offsetY, expectedY) => {
  await renderPanel(900, offsetY);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedY });
});
