import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';

import { PanelScrollView } from './panel-scroll-view';

test.each([
  ['text follows below', 1, 900, 0],
  ['the text fits', 0, 400, 0],
  ['the text is scrolled to its end', 0, 900, 500],
])('when %s, shows %d chevrons', async (_state, expectedCount, contentHeight, offsetY) => {
  render(<PanelScrollView />);
  const scrollView = screen.getByTestId('panel-scroll-view');

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  await fireEventAsync(scrollView, 'contentSizeChange', 390, contentHeight);
  await fireEventAsync.scroll(scrollView, { nativeEvent: { contentOffset: { y: offsetY } } });

  expect(screen.queryAllByTestId('scroll-indicator')).toHaveLength(expectedCount);
});
