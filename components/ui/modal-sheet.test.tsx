import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressHardwareBack } from '@/tests/support/device-events';

import { AppText } from './app-text';
import { ModalSheet } from './modal-sheet';
import { SheetHost } from './sheet-host';

function createSheet(title: string) {
  return (
    <SheetHost>
      <ModalSheet onClose={jest.fn()}>
        <AppText key={title} role="heading">
          {title}
        </AppText>
        <AppText role="heading">Section</AppText>
      </ModalSheet>
    </SheetHost>
  );
}

function advanceOneSecond() {
  act(() => jest.advanceTimersByTime(1000));
}

function getFocusedTexts() {
  return jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.calls.map(([node]) => Reflect.get(node, 'props').children);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('moves the screen reader to its first heading', () => {
  render(createSheet('Title'));

  advanceOneSecond();

  expect(getFocusedTexts()).toEqual(['Title']);
});

test('moves the screen reader to a heading that replaces the first', () => {
  render(createSheet('First question'));
  advanceOneSecond();

  screen.rerender(createSheet('Second question'));
  advanceOneSecond();

  expect(getFocusedTexts()).toEqual(['First question', 'Second question']);
});

test('opens a sheet that has stayed off screen', () => {
  const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
  render(createSheet('Title'));

  advanceOneSecond();

  expect(snapToIndex).toHaveBeenCalledWith(0);
});

test('does not reopen a sheet that is on screen', () => {
  const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
  render(createSheet('Title'));

  screen.UNSAFE_getByType(BottomSheet).props.animatedIndex.set(0);
  advanceOneSecond();

  expect(snapToIndex).not.toHaveBeenCalled();
});

test('closes the upper sheet on the back button after the lower one has rendered again', async () => {
  const closeUpperSheet = jest.fn();
  const createSheets = () => (
    <SheetHost>
      <ModalSheet onClose={jest.fn()}>{null}</ModalSheet>
      <ModalSheet onClose={closeUpperSheet}>{null}</ModalSheet>
    </SheetHost>
  );
  render(createSheets());
  screen.rerender(createSheets());

  await pressHardwareBack();

  expect(closeUpperSheet).toHaveBeenCalledTimes(1);
});
